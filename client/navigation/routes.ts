import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRouteParams = {
  Projects: undefined;
  Templates: undefined;
  Sync: undefined;
  Settings: undefined;
};

export type AppRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  SignIn: undefined;

  ProjectTree: { projectId: string };
  TestRun: { projectId: string; nodeId: string; highlightedStepKey?: string };
  SummarySheet: { projectId: string; nodeId: string };
  Balance: { projectId: string; nodeId: string; templateId: string };
  Deficiencies: { projectId: string };
  Submit: { projectId: string };
  PlanUpdate: { projectId: string };

  ProjectForm: { projectId?: string };
  TreeEditor: { projectId: string; parentId?: string };
  ProjectTemplates: { projectId: string };
  ScheduleImport: { projectId: string };
  Assign: { projectId: string };
  Review: { projectId: string };
  TemplateEditor: { templateId?: string };
  StarterTemplates: undefined;
  Team: undefined;
};

export type AppScreenProps<Name extends keyof AppRouteParams> = NativeStackScreenProps<
  AppRouteParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabRouteParams> = CompositeScreenProps<
  BottomTabScreenProps<TabRouteParams, Name>,
  AppScreenProps<"Tabs">
>;

declare global {
  // React Navigation reads this interface to type useNavigation().
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppRouteParams {}
  }
}
