import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { openProject, reloadOpenProject } from "@/store/openProject/loadThunks";
import { selectProject } from "@/store/projects/projectsSlice";
import type { AppState } from "@/store/types";

import { useAppDispatch, useAppSelector } from "./useAppStore";

/** "unavailable": the project is not on the device, for example because a sync removed it. */
type OpenProjectStatus = "loading" | "ready" | "failed" | "unavailable";

function selectStatus(state: AppState, projectId: string): OpenProjectStatus {
  if (selectProject(state, projectId)?.download_state !== "downloaded") return "unavailable";
  return state.openProject.projectId === projectId ? state.openProject.status : "loading";
}

export function useOpenProject(projectId: string): { status: OpenProjectStatus; reload(): void } {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectStatus(state, projectId));

  useFocusEffect(
    useCallback(() => {
      void dispatch(openProject(projectId));
    }, [dispatch, projectId]),
  );

  return { status, reload: () => void dispatch(reloadOpenProject()) };
}
