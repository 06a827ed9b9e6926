import { createNavigationContainerRef } from "@react-navigation/native";

import type { AppRouteParams } from "./routes";

export const navigationRef = createNavigationContainerRef<AppRouteParams>();
