import { FilterPill, FilterPillRow, SelectField } from "@/components";
import type { SheetTab } from "@/store/summarySheet/sheetTabs";

import { useIsLandscapePhone } from "./useSheetViewport";

interface TemplateTabsProps {
  tabs: readonly SheetTab[];
  templateId: string;
  onChange(templateId: string): void;
}

/** Pills in the header, or a picker in the side panel of a phone in landscape. */
export function TemplateTabs({ tabs, templateId, onChange }: TemplateTabsProps) {
  const isPicker = useIsLandscapePhone();
  const options = tabs.map(({ version, rows }) => ({
    value: version.template_id,
    label: `${version.template_name} · ${rows.length}`,
  }));
  if (isPicker) {
    return (
      <SelectField
        label="Template"
        isLabelHidden
        options={options}
        value={templateId}
        onChange={onChange}
      />
    );
  }
  return (
    <FilterPillRow>
      {options.map(({ value, label }) => (
        <FilterPill
          key={value}
          label={label}
          isSelected={value === templateId}
          onPress={() => onChange(value)}
        />
      ))}
    </FilterPillRow>
  );
}
