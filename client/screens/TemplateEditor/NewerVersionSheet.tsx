import { StyleSheet, View } from "react-native";

import { AppButton, BottomSheet, InlineNotice } from "@/components";
import { spaceScale } from "@/constants";
import { WORK_TYPE_LABELS } from "@/domain/labels";
import type { CatalogueTemplate } from "@/lib/database";
import { TemplateChangeList } from "@/screens/shared/templates/TemplateChangeList";

interface NewerVersionSheetProps {
  base: CatalogueTemplate;
  newer: CatalogueTemplate;
  onSaveDraft(): void;
  onUseNewer(): void;
  onClose(): void;
}

export function NewerVersionSheet({
  base,
  newer,
  onSaveDraft,
  onUseNewer,
  onClose,
}: NewerVersionSheetProps) {
  const newerNumber = newer.latest_version.number;
  return (
    <BottomSheet
      isVisible
      title="Another author saved first"
      subtitle="These changes are not in your draft. Saving it leaves them out of the next version."
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <AppButton label={`Save mine as version ${newerNumber + 1}`} onPress={onSaveDraft} />
          <AppButton
            label={`Discard mine and edit version ${newerNumber}`}
            variant="dangerTinted"
            onPress={onUseNewer}
          />
        </View>
      }
    >
      {newer.name !== base.name && <InlineNotice message={`Renamed from “${base.name}”.`} />}
      {newer.work_type !== base.work_type && (
        <InlineNotice message={`The work type is now ${WORK_TYPE_LABELS[newer.work_type]}.`} />
      )}
      <TemplateChangeList update={{ current: base.latest_version, next: newer.latest_version }} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ buttons: { flex: 1, gap: spaceScale.sm } });
