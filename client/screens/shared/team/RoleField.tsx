import { FieldFrame, SegmentedControl } from "@/components";
import type { Role } from "@/domain/entities";
import { ROLE_LABELS } from "@/domain/labels";

const ROLE_OPTIONS = [
  { value: "technician", label: ROLE_LABELS.technician },
  { value: "author", label: ROLE_LABELS.author },
] as const;

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  technician: "Records readings on the projects assigned to them.",
  author: "Also writes templates, sets up and reviews every project, and manages the team.",
};

interface RoleFieldProps {
  value: Role;
  onChange(role: Role): void;
}

export function RoleField({ value, onChange }: RoleFieldProps) {
  return (
    <FieldFrame label="Role" hint={ROLE_DESCRIPTIONS[value]}>
      <SegmentedControl
        accessibilityLabel="Role"
        options={ROLE_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
