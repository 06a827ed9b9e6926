import { useNavigation } from "@react-navigation/native";

import type { MenuAction } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsAuthor } from "@/store/session/sessionSlice";

/** The author's actions that need no download of the project. Empty for a technician. */
export function useAuthorProjectActions(projectId: string): MenuAction[] {
  const navigation = useNavigation();
  if (!useAppSelector(selectIsAuthor)) return [];

  return [
    { label: "Review", icon: "eye", onPress: () => navigation.navigate("Review", { projectId }) },
    { label: "Assign", icon: "users", onPress: () => navigation.navigate("Assign", { projectId }) },
    {
      label: "Edit details",
      icon: "edit-2",
      onPress: () => navigation.navigate("ProjectForm", { projectId }),
    },
  ];
}
