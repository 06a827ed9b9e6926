import { Fragment, useState } from "react";

import {
  ActionBar,
  AppButton,
  AppText,
  DetailHeader,
  DividerLine,
  FormScrollView,
  InlineNotice,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
  SectionHeading,
  SurfaceCard,
  useToast,
} from "@/components";
import { formatCount } from "@/domain/countFormat";
import { WORK_TYPES } from "@/domain/entities";
import { WORK_TYPE_LABELS } from "@/domain/labels";
import { toggleMember } from "@/domain/sets";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDeviceQuery } from "@/hooks/useDeviceQuery";
import { describeError } from "@/lib/api/errorMessages";
import type { AppScreenProps } from "@/navigation/routes";
import { selectIsOnline } from "@/store/device";
import {
  useAddStarterTemplatesMutation,
  useListStarterTemplatesQuery,
} from "@/store/templates/templatesApi";
import { loadAttachableTemplates } from "@/store/templates/templateThunks";

import { StarterRow } from "./StarterRow";

export function StarterTemplatesScreen({ navigation }: AppScreenProps<"StarterTemplates">) {
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const { data, error, isFetching, refetch } = useListStarterTemplatesQuery();
  const { data: templates = [] } = useDeviceQuery(loadAttachableTemplates);
  const [addStarters, addition] = useAddStarterTemplatesMutation();
  const [selectedSlugs, setSelectedSlugs] = useState<ReadonlySet<string>>(new Set());
  const starters = data?.starters ?? [];
  const addedNames = new Set(templates.map((template) => template.name));
  const availableSlugs = starters
    .filter(({ name }) => !addedNames.has(name))
    .map(({ slug }) => slug);
  const slugsToAdd = availableSlugs.filter((slug) => selectedSlugs.has(slug));
  const isAllSelected = slugsToAdd.length === availableSlugs.length;

  async function handleAdd() {
    const result = await addStarters(slugsToAdd);
    if (result.error) return;
    showToast({ message: `${formatCount(slugsToAdd.length, "template")} added` });
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = availableSlugs.length > 0 && (
    <ActionBar
      above={
        addition.error && (
          <InlineNotice tone="danger" title="Not added" message={describeError(addition.error)} />
        )
      }
    >
      <AppButton
        label={isAllSelected ? "Clear" : "Select all"}
        variant="neutral"
        onPress={() => setSelectedSlugs(new Set(isAllSelected ? [] : availableSlugs))}
      />
      <AppButton
        label={
          slugsToAdd.length > 0
            ? `Add ${formatCount(slugsToAdd.length, "template")}`
            : "Add templates"
        }
        disabled={slugsToAdd.length === 0}
        isLoading={addition.isLoading}
        onPress={handleAdd}
        isStretched
      />
    </ActionBar>
  );

  return (
    <ScreenLayout
      header={
        <DetailHeader
          title="Starter templates"
          leading="close"
          onLeadingPress={navigation.goBack}
        />
      }
      footer={footer}
    >
      {!data && !error && <LoadingSkeleton accessibilityLabel="Loading starter templates" />}
      {!data && error && (
        <RetryMessage
          title="Starter templates didn’t load"
          message={describeError(error)}
          isOffline={!isOnline}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      )}
      {data && (
        <FormScrollView>
          <AppText variant="secondary" color="textMuted">
            Each becomes your own template, to edit as you like. They use US units and common
            tolerances, so check them against your specification.
          </AppText>
          {WORK_TYPES.map((workType) => (
            <Fragment key={workType}>
              <SectionHeading title={WORK_TYPE_LABELS[workType]} />
              <SurfaceCard isFlush>
                {starters
                  .filter((starter) => starter.work_type === workType)
                  .map((starter, index) => (
                    <Fragment key={starter.slug}>
                      {index > 0 && <DividerLine />}
                      <StarterRow
                        starter={starter}
                        isAdded={addedNames.has(starter.name)}
                        isSelected={selectedSlugs.has(starter.slug)}
                        onToggle={() => setSelectedSlugs(toggleMember(selectedSlugs, starter.slug))}
                      />
                    </Fragment>
                  ))}
              </SurfaceCard>
            </Fragment>
          ))}
        </FormScrollView>
      )}
    </ScreenLayout>
  );
}
