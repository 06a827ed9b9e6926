import {
  AppButton,
  FieldFrame,
  FormScrollView,
  ListRow,
  SectionHeading,
  SegmentedControl,
  SelectField,
  SurfaceCard,
} from "@/components";
import { formatByteCount } from "@/domain/countFormat";
import { compareNames } from "@/domain/text";
import { useDeviceQuery } from "@/hooks/useDeviceQuery";
import type { PickedDocument } from "@/lib/device/adapters";
import type { ScheduleOptions, SchedulePreview } from "@/store/scheduleImportApi";
import { loadAttachableTemplates } from "@/store/templates/templateThunks";

import { ColumnFields } from "./ColumnFields";

const KIND_OPTIONS = [
  { value: "equipment", label: "Equipment" },
  { value: "point", label: "Points" },
] as const;

const KIND_HINTS = {
  equipment: "Such as VAV boxes. A parent that is not in the project becomes a system.",
  point: "Such as outlets. Their parent equipment must be in the project.",
};

interface MappingFormProps {
  file: PickedDocument;
  preview: SchedulePreview;
  /** False while preview still answers earlier options. */
  isCurrent: boolean;
  options: ScheduleOptions;
  onChangeOptions(options: ScheduleOptions): void;
  onPickFile(): void;
}

export function MappingForm({
  file,
  preview,
  isCurrent,
  options,
  onChangeOptions,
  onPickFile,
}: MappingFormProps) {
  const { data: templates = [] } = useDeviceQuery(loadAttachableTemplates);
  const kind = options.kind ?? "equipment";
  const templateOptions = [
    { value: null, label: "None" },
    ...templates
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort((left, right) => compareNames(left.label, right.label)),
  ];

  /** These options change the columns or the steps, so the server proposes a new mapping. */
  function changeSource(changes: ScheduleOptions) {
    onChangeOptions({ ...options, ...changes, mapping: null });
  }

  return (
    <FormScrollView>
      <SurfaceCard isFlush>
        <ListRow
          icon="file-text"
          title={file.name}
          subtitle={file.byteCount === null ? undefined : formatByteCount(file.byteCount)}
          trailing={
            <AppButton
              label="Change"
              accessibilityLabel="Change file"
              variant="link"
              size="compact"
              onPress={onPickFile}
            />
          }
        />
      </SurfaceCard>
      <SurfaceCard>
        <SelectField
          label="Template"
          options={templateOptions}
          value={options.template_id ?? null}
          hint={options.template_id ? undefined : "Choose one to import design values."}
          onChange={(template_id) => changeSource({ template_id })}
        />
        <FieldFrame label="Rows become" hint={KIND_HINTS[kind]}>
          <SegmentedControl
            accessibilityLabel="Rows become"
            options={KIND_OPTIONS}
            value={kind}
            onChange={(nextKind) => onChangeOptions({ ...options, kind: nextKind })}
          />
        </FieldFrame>
      </SurfaceCard>
      <SurfaceCard>
        <SectionHeading title="Table" />
        {preview.sheet_names.length > 1 && (
          <SelectField
            label="Sheet"
            options={preview.sheet_names.map((name) => ({ value: name, label: name }))}
            value={options.sheet ?? preview.sheet}
            onChange={(sheet) => changeSource({ sheet, header_row: null })}
          />
        )}
        <SelectField
          label="Header row"
          options={preview.header_candidates.map(({ row_number, text }) => ({
            value: row_number,
            label: `Row ${row_number} · ${text}`,
          }))}
          value={options.header_row ?? preview.header_row}
          disabled={!isCurrent}
          onChange={(header_row) => changeSource({ header_row })}
        />
      </SurfaceCard>
      <ColumnFields
        preview={preview}
        isCurrent={isCurrent}
        options={options}
        onChangeOptions={onChangeOptions}
      />
    </FormScrollView>
  );
}
