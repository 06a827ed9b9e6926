import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { AppText, InlineNotice, ListRow, useThemeTokens } from "@/components";
import { spaceScale } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import { getNodePath, getNodeTitle } from "@/domain/nodeNames";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectTree } from "@/store/openProject/selectors";
import type { MissingSteps } from "@/store/openProject/treeQueries";

interface MissingStepListProps {
  projectId: string;
  missingSteps: MissingSteps;
}

export function MissingStepList({ projectId, missingSteps }: MissingStepListProps) {
  const navigation = useNavigation();
  const { colors } = useThemeTokens();
  const tree = useAppSelector(selectTree);
  const { steps, totalCount } = missingSteps;

  return (
    <FlashList
      data={steps}
      keyExtractor={({ node, step }) => `${node.id}:${step.step_key}`}
      ListHeaderComponent={
        <InlineNotice
          tone="danger"
          title={`${formatCount(totalCount, "required step")} still open`}
          message="Answer each one, or mark it N/A, before you submit."
          style={styles.margin}
        />
      }
      renderItem={({ item: { node, step } }) => (
        <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.divider }]}>
          <ListRow
            icon="alert-circle"
            iconTone="danger"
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
        </View>
      )}
      ListFooterComponent={
        totalCount > steps.length ? (
          <AppText variant="secondary" color="textMuted" align="center" style={styles.margin}>
            The other {totalCount - steps.length} appear as you answer these.
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  margin: { margin: spaceScale.lg },
  row: { borderBottomWidth: 1 },
});
