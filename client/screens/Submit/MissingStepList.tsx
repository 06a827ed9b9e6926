import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { AppText, CardSegment, InlineNotice, ListRow } from "@/components";
import { spaceScale } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import { getNodePath, getNodeTitle } from "@/domain/nodeNames";
import { useAppSelector } from "@/hooks/useAppStore";
import { STEP_INPUT_ICONS } from "@/screens/shared/templates/stepInputIcons";
import type { MissingSteps } from "@/store/openProject/missingSteps";
import { selectTree } from "@/store/openProject/selectors";

interface MissingStepListProps {
  projectId: string;
  missingSteps: MissingSteps;
}

export function MissingStepList({ projectId, missingSteps }: MissingStepListProps) {
  const navigation = useNavigation();
  const tree = useAppSelector(selectTree);
  const { steps, totalCount } = missingSteps;

  return (
    <FlashList
      data={steps}
      keyExtractor={({ node, step }) => `${node.id}:${step.step_key}`}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <InlineNotice
          tone="warning"
          title={`${formatCount(totalCount, "required step")} still open`}
          message="Answer each one, or mark it N/A, before you submit."
          style={styles.notice}
        />
      }
      renderItem={({ item: { node, step }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === steps.length - 1}>
          <ListRow
            icon={STEP_INPUT_ICONS[step.input]}
            title={`${getNodeTitle(node)} · ${step.label}`}
            subtitle={getNodePath(tree, node.id)}
            onPress={() =>
              navigation.navigate("TestRun", {
                projectId,
                nodeId: node.id,
                highlightedStepKey: step.step_key,
              })
            }
          />
        </CardSegment>
      )}
      ListFooterComponent={
        totalCount > steps.length ? (
          <AppText variant="secondary" color="textMuted" align="center" style={styles.remainder}>
            The other {totalCount - steps.length} appear as you answer these.
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spaceScale.lg },
  notice: { marginBottom: spaceScale.md },
  remainder: { marginTop: spaceScale.lg },
});
