import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppIcon, useThemeTokens, type IconName } from "@/components";
import { fontFamilies, textStyles } from "@/constants";
import { useAppSelector } from "@/hooks/useAppStore";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { ProjectsScreen } from "@/screens/Projects/ProjectsScreen";
import { SettingsScreen } from "@/screens/Settings/SettingsScreen";
import { SyncScreen } from "@/screens/Sync/SyncScreen";
import { TemplatesScreen } from "@/screens/Templates/TemplatesScreen";
import { selectUnsyncedCount } from "@/store/projects/projectsSlice";
import { selectIsAuthor } from "@/store/session/sessionSlice";

import type { TabRouteParams } from "./routes";

const Tabs = createBottomTabNavigator<TabRouteParams>();

const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 999;

const TAB_ICONS: Record<keyof TabRouteParams, IconName> = {
  Projects: "briefcase",
  Templates: "clipboard",
  Sync: "refresh-cw",
  Settings: "settings",
};

function getSyncTabOptions(unsyncedCount: number): BottomTabNavigationOptions {
  if (unsyncedCount === 0) return {};
  return {
    tabBarBadge: unsyncedCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unsyncedCount,
    tabBarAccessibilityLabel: `Sync, ${unsyncedCount} unsynced`,
  };
}

export function TabsNavigator() {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const isAuthor = useAppSelector(selectIsAuthor);
  const unsyncedCount = useFocusedSelector(selectUnsyncedCount);

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.info,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 1 },
        // Beside the icon, which is the default on tablets, the badge covers the label.
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { ...textStyles.caption, fontFamily: fontFamilies.bold },
        tabBarBadgeStyle: {
          color: colors.onPrimary,
          fontFamily: fontFamilies.extrabold,
          fontSize: textStyles.chip.fontSize,
        },
        tabBarIcon: ({ focused }) => (
          <AppIcon name={TAB_ICONS[route.name]} size={23} color={focused ? "info" : "textMuted"} />
        ),
        ...(route.name === "Sync" && getSyncTabOptions(unsyncedCount)),
      })}
    >
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      {isAuthor && <Tabs.Screen name="Templates" component={TemplatesScreen} />}
      <Tabs.Screen name="Sync" component={SyncScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
