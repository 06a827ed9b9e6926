import { useDispatch, useSelector, useStore } from "react-redux";

import type { AppStore } from "@/store/createAppStore";
import type { AppDispatch, AppState } from "@/store/types";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();
