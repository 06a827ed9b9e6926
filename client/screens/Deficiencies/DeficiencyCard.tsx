import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppIcon, AppText, DividerLine, RowPressable, SurfaceCard } from "@/components";
import { spaceScale } from "@/constants";
import { getNodeFullName } from "@/domain/nodeNames";
import { formatDateTime } from "@/domain/timeFormat";
import { useAppSelector } from "@/hooks/useAppStore";
import { PhotoStrip } from "@/screens/shared/photos/PhotoStrip";
import { DeficiencyChip, formatDeficiencyTitle } from "@/screens/shared/project/DeficiencyChip";
import type { ListedDeficiency } from "@/store/openProject/deficiencyThunks";
import { selectNodeVersion, selectTree } from "@/store/openProject/selectors";

interface DeficiencyCardProps extends ListedDeficiency {
  projectId: string;
}

export function DeficiencyCard({ projectId, response, editorName }: DeficiencyCardProps) {
  const navigation = useNavigation();
  const { node_id: nodeId, step_key: stepKey } = response;
  const node = useAppSelector(selectTree).entriesById.get(nodeId)?.node;
  const version = useAppSelector((state) => selectNodeVersion(state, nodeId));
  if (!node || !response.deficiency_status) return null;

  const title = formatDeficiencyTitle(response.deficiency_number);
  const stepLabel = version?.steps.find((step) => step.step_key === stepKey)?.label;
  const byline = [editorName, formatDateTime(response.entered_at)].filter(Boolean).join(" · ");
  return (
    <SurfaceCard isFlush style={styles.card}>
      <View style={styles.body}>
        <View style={styles.row}>
          <AppText variant="cardTitle" role="heading" style={styles.fill}>
            {title}
          </AppText>
          <DeficiencyChip status={response.deficiency_status} />
        </View>
        <AppText>{response.deficiency_description}</AppText>
        {response.photo_ids.length > 0 && (
          <PhotoStrip projectId={projectId} photoIds={response.photo_ids} title={title} />
        )}
        <AppText variant="caption" weight="semibold" color="textMuted">
          {byline}
          {response.deficiency_number === null && " · Numbered when it syncs"}
        </AppText>
      </View>
      <DividerLine />
      <RowPressable
        accessibilityLabel={`Open ${getNodeFullName(node)}, ${stepLabel ?? "removed step"}`}
        onPress={() =>
          navigation.navigate("TestRun", { projectId, nodeId, highlightedStepKey: stepKey })
        }
        style={[styles.row, styles.link]}
      >
        <View style={styles.fill}>
          <AppText variant="secondaryStrong" color="info" numberOfLines={1}>
            {getNodeFullName(node)}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {stepLabel ?? "This step is no longer in the template"}
          </AppText>
        </View>
        <AppIcon name="chevron-right" />
      </RowPressable>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spaceScale.lg, marginTop: spaceScale.md },
  body: { padding: spaceScale.lg, paddingBottom: spaceScale.md, gap: spaceScale.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  link: { paddingHorizontal: spaceScale.lg, paddingVertical: 10 },
  fill: { flex: 1 },
});
