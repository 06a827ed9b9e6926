import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  ActionMenuSheet,
  InlineNotice,
  NoticeStack,
  useConfirmation,
  type MenuAction,
} from "@/components";
import { spaceScale } from "@/constants";
import { useAppSelector } from "@/hooks/useAppStore";
import type { CatalogueTemplate } from "@/lib/database";
import { SessionExpiredNotice } from "@/screens/shared/sync/SessionExpiredNotice";
import { useTemplateAction } from "@/screens/shared/templates/useTemplateAction";
import { selectIsOnline } from "@/store/device";
import { findDraft, type TemplateLibrary } from "@/store/templates/templateThunks";

import { filterTemplates, type TemplateFilters } from "./filterTemplates";
import { TemplateCard } from "./TemplateCard";

interface TemplateListProps {
  library: TemplateLibrary;
  filters: TemplateFilters;
  emptyMessage: ReactElement;
  isRefreshing: boolean;
  onRefresh(): void;
}

export function TemplateList({
  library,
  filters,
  emptyMessage,
  isRefreshing,
  onRefresh,
}: TemplateListProps) {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const isOnline = useAppSelector(selectIsOnline);
  const { runAction, busyTemplateId } = useTemplateAction();
  const [menuTemplate, setMenuTemplate] = useState<CatalogueTemplate | null>(null);
  const newDraft = findDraft(library, undefined);

  function handleOpen(templateId?: string) {
    navigation.navigate("TemplateEditor", { templateId });
  }

  async function handleDuplicate(template: CatalogueTemplate) {
    const copy = await runAction(template, "duplicate");
    if (copy && navigation.isFocused()) handleOpen(copy.id);
  }

  async function handleArchive(template: CatalogueTemplate) {
    const isConfirmed = await confirm({
      title: `Archive “${template.name}”?`,
      message:
        "It can’t be attached to more equipment until you restore it. Projects that use it keep working.",
      confirmLabel: "Archive",
      icon: "archive",
    });
    if (isConfirmed) await runAction(template, "archive");
  }

  function getActions(template: CatalogueTemplate): MenuAction[] {
    const disabled = !isOnline;
    return [
      {
        label: template.archived ? "View" : "Edit",
        icon: template.archived ? "eye" : "edit-2",
        onPress: () => handleOpen(template.id),
      },
      { label: "Duplicate", icon: "copy", disabled, onPress: () => handleDuplicate(template) },
      template.archived
        ? {
            label: "Restore",
            icon: "rotate-ccw",
            disabled,
            onPress: () => runAction(template, "restore"),
          }
        : { label: "Archive", icon: "archive", disabled, onPress: () => handleArchive(template) },
    ];
  }

  const notices = (
    <NoticeStack>
      <SessionExpiredNotice />
      {newDraft && (
        <InlineNotice
          tone="warning"
          icon="edit-2"
          title="Unsaved new template"
          message={newDraft.values.name || "No name yet"}
          action={{ label: "Continue", onPress: () => handleOpen() }}
        />
      )}
    </NoticeStack>
  );

  return (
    <>
      <FlashList
        data={filterTemplates(library.templates, filters)}
        keyExtractor={(template) => template.id}
        renderItem={({ item }) => (
          <TemplateCard
            template={item}
            hasDraft={findDraft(library, item.id) !== undefined}
            isBusy={item.id === busyTemplateId}
            onOpen={() => handleOpen(item.id)}
            onOpenMenu={() => setMenuTemplate(item)}
          />
        )}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[
          styles.list,
          library.templates.length === 0 && styles.listWithoutFilters,
        ]}
        ListHeaderComponent={notices}
        ListEmptyComponent={emptyMessage}
      />
      {menuTemplate && (
        <ActionMenuSheet
          isVisible
          title={menuTemplate.name}
          subtitle={isOnline ? undefined : "Connect to duplicate, archive or restore."}
          actions={getActions(menuTemplate)}
          onClose={() => setMenuTemplate(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spaceScale.lg, paddingTop: spaceScale.xxs },
  listWithoutFilters: { flexGrow: 1, paddingTop: spaceScale.lg },
});
