import { ActivityIndicator, StyleSheet, View } from "react-native";

import {
  AppText,
  IconButton,
  IconTile,
  SpringPressable,
  StatusChip,
  SurfaceCard,
  useThemeTokens,
  WorkTypeChip,
} from "@/components";
import { controlSizes, spaceScale } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import type { CatalogueTemplate } from "@/lib/database";

import { WORK_TYPE_ICONS } from "./workTypeIcons";

interface TemplateCardProps {
  template: CatalogueTemplate;
  hasDraft: boolean;
  isBusy: boolean;
  onOpen(): void;
  onOpenMenu(): void;
}

export function TemplateCard({
  template,
  hasDraft,
  isBusy,
  onOpen,
  onOpenMenu,
}: TemplateCardProps) {
  const { colors } = useThemeTokens();
  const { name, work_type, archived, latest_version } = template;
  const summary = `${formatCount(latest_version.steps.length, "step")} · Version ${latest_version.number}`;
  return (
    <SurfaceCard isFlush style={styles.card} testID={`template-${name}`}>
      <SpringPressable
        accessibilityLabel={name}
        accessibilityHint={summary}
        onPress={onOpen}
        style={styles.body}
      >
        <IconTile
          icon={archived ? "archive" : WORK_TYPE_ICONS[work_type]}
          tone={archived ? "neutral" : "info"}
          size={controlSizes.touchTarget}
        />
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {summary}
          </AppText>
          <View style={styles.chips}>
            <WorkTypeChip workType={work_type} />
            {hasDraft && <StatusChip label="Unsaved draft" tone="warning" icon="edit-2" />}
          </View>
        </View>
      </SpringPressable>
      {isBusy ? (
        <ActivityIndicator
          accessibilityLabel="Working"
          color={colors.info}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="more-horizontal"
          color="textMuted"
          accessibilityLabel={`Actions for ${name}`}
          onPress={onOpenMenu}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: spaceScale.md,
    paddingRight: spaceScale.xs,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.md,
    padding: spaceScale.lg,
    paddingRight: 0,
  },
  texts: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
  spinner: { width: controlSizes.touchTarget },
});
