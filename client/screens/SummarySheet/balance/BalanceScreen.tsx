import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  DetailHeader,
  EmptyListMessage,
  FilterPill,
  FilterPillRow,
  ScreenLayout,
  SelectField,
} from "@/components";
import { spaceScale } from "@/constants";
import { getNodeTitle } from "@/domain/nodeNames";
import type { AppScreenProps } from "@/navigation/routes";
import { OpenProjectGate } from "@/screens/shared/project/OpenProjectGate";
import { getBalanceSteps, getBranches } from "@/store/summarySheet/balance";

import { BALANCE_TITLE, BalanceView } from "./BalanceView";
import { useSheetTabs } from "../useSheetTabs";

type BalanceScreenProps = AppScreenProps<"Balance">;

export function BalanceScreen(props: BalanceScreenProps) {
  return (
    <OpenProjectGate projectId={props.route.params.projectId} title={BALANCE_TITLE}>
      <BalanceContent {...props} />
    </OpenProjectGate>
  );
}

function BalanceContent({ route, navigation }: BalanceScreenProps) {
  const { projectId, nodeId, templateId } = route.params;
  const { tree, tabs } = useSheetTabs(nodeId);
  const [parentId, setParentId] = useState<string | null>(null);
  const [stepKey, setStepKey] = useState<string | null>(null);

  const tab = tabs.find(({ version }) => version.template_id === templateId);
  const steps = tab ? getBalanceSteps(tab) : [];
  const branches = tab ? getBranches(tab) : [];
  const step = steps.find(({ step_key }) => step_key === stepKey) ?? steps[0];
  const branch = branches.find((candidate) => candidate.parentId === parentId) ?? branches[0];

  if (!tab || !step || !branch) {
    return (
      <ScreenLayout
        header={<DetailHeader title={BALANCE_TITLE} onLeadingPress={navigation.goBack} />}
      >
        <EmptyListMessage
          icon="sliders"
          title="Nothing to balance"
          message="Balancing needs two or more outlets under one parent, with a design flow."
        />
      </ScreenLayout>
    );
  }

  const branchOptions = branches.map(({ parentId: value, rows }) => {
    const parent = tree.entriesById.get(value)?.node;
    return { value, label: `${parent ? getNodeTitle(parent) : ""} · ${rows.length} outlets` };
  });
  const selectors = (branches.length > 1 || steps.length > 1) && (
    <>
      {branches.length > 1 && (
        <View style={styles.branchField}>
          <SelectField
            label="Branch"
            isLabelHidden
            options={branchOptions}
            value={branch.parentId}
            onChange={setParentId}
          />
        </View>
      )}
      {steps.length > 1 && (
        <FilterPillRow>
          {steps.map(({ step_key, label }) => (
            <FilterPill
              key={step_key}
              label={label}
              isSelected={step_key === step.step_key}
              onPress={() => setStepKey(step_key)}
            />
          ))}
        </FilterPillRow>
      )}
    </>
  );

  return (
    <BalanceView
      key={`${branch.parentId}/${step.step_key}`}
      projectId={projectId}
      parentName={tree.entriesById.get(branch.parentId)?.node.name ?? ""}
      tab={tab}
      step={step}
      branch={branch}
      selectors={selectors}
    />
  );
}

const styles = StyleSheet.create({
  branchField: { paddingHorizontal: spaceScale.lg, paddingBottom: spaceScale.xs },
});
