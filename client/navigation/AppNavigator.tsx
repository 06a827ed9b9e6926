import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useAppSelector } from "@/hooks/useAppStore";
import { AssignScreen } from "@/screens/Assign/AssignScreen";
import { DeficienciesScreen } from "@/screens/Deficiencies/DeficienciesScreen";
import { PlanUpdateScreen } from "@/screens/PlanUpdate/PlanUpdateScreen";
import { ProjectFormScreen } from "@/screens/ProjectForm/ProjectFormScreen";
import { ProjectTemplatesScreen } from "@/screens/ProjectTemplates/ProjectTemplatesScreen";
import { ProjectTreeScreen } from "@/screens/ProjectTree/ProjectTreeScreen";
import { ReviewScreen } from "@/screens/Review/ReviewScreen";
import { ScheduleImportScreen } from "@/screens/ScheduleImport/ScheduleImportScreen";
import { SignInScreen } from "@/screens/SignIn/SignInScreen";
import { StarterTemplatesScreen } from "@/screens/StarterTemplates/StarterTemplatesScreen";
import { SubmitScreen } from "@/screens/Submit/SubmitScreen";
import { BalanceScreen } from "@/screens/SummarySheet/balance/BalanceScreen";
import { SummarySheetScreen } from "@/screens/SummarySheet/SummarySheetScreen";
import { TeamScreen } from "@/screens/Team/TeamScreen";
import { TemplateEditorScreen } from "@/screens/TemplateEditor/TemplateEditorScreen";
import { TestRunScreen } from "@/screens/TestRun/TestRunScreen";
import { TreeEditorScreen } from "@/screens/TreeEditor/TreeEditorScreen";
import { selectIsAuthor } from "@/store/session/sessionSlice";

import type { AppRouteParams } from "./routes";
import { TabsNavigator } from "./TabsNavigator";

const Stack = createNativeStackNavigator<AppRouteParams>();

const MODAL_OPTIONS = { presentation: "fullScreenModal" } as const;

interface AppNavigatorProps {
  isSignedIn: boolean;
}

export function AppNavigator({ isSignedIn }: AppNavigatorProps) {
  const isAuthor = useAppSelector(selectIsAuthor);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabsNavigator} />
          <Stack.Screen name="ProjectTree" component={ProjectTreeScreen} />
          <Stack.Screen name="TestRun" component={TestRunScreen} />
          <Stack.Screen name="SummarySheet" component={SummarySheetScreen} />
          <Stack.Screen name="Balance" component={BalanceScreen} />
          <Stack.Screen name="Deficiencies" component={DeficienciesScreen} />
          <Stack.Screen name="Submit" component={SubmitScreen} />
          <Stack.Screen name="PlanUpdate" component={PlanUpdateScreen} options={MODAL_OPTIONS} />
        </Stack.Group>
      )}
      {isAuthor && (
        <Stack.Group>
          <Stack.Screen name="ProjectForm" component={ProjectFormScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="Assign" component={AssignScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="TreeEditor" component={TreeEditorScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen
            name="TemplateEditor"
            component={TemplateEditorScreen}
            options={MODAL_OPTIONS}
          />
          <Stack.Screen
            name="StarterTemplates"
            component={StarterTemplatesScreen}
            options={MODAL_OPTIONS}
          />
          <Stack.Screen name="ProjectTemplates" component={ProjectTemplatesScreen} />
          <Stack.Screen
            name="ScheduleImport"
            component={ScheduleImportScreen}
            options={MODAL_OPTIONS}
          />
          <Stack.Screen name="Team" component={TeamScreen} />
        </Stack.Group>
      )}
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={isSignedIn ? MODAL_OPTIONS : {}}
      />
    </Stack.Navigator>
  );
}
