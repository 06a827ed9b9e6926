import { View } from "react-native";

import { CardSegment, ListRow, SectionHeading, StatusChip, type IconName } from "@/components";
import type { Tone } from "@/constants";
import { computePlanChanges, type StepChange } from "@/domain/planChanges";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import type { PlanUpdate } from "@/lib/database";

import { describeStepChange } from "./describeStepChange";

const CHANGE_STYLES: Record<StepChange["kind"], { label: string; icon: IconName; tone: Tone }> = {
  added: { label: "New", icon: "plus", tone: "success" },
  changed: { label: "Changed", icon: "edit-2", tone: "info" },
  replaced: { label: "Starts blank", icon: "rotate-ccw", tone: "warning" },
  removed: { label: "Removed", icon: "minus", tone: "danger" },
};

interface TemplateChangeListProps {
  update: PlanUpdate;
}

export function TemplateChangeList({ update: { current, next } }: TemplateChangeListProps) {
  const locale = useNumberLocale();
  const changes = computePlanChanges(current.steps, next.steps);

  return (
    <>
      <SectionHeading
        title={next.template_name}
        detail={`Version ${current.number} to ${next.number}`}
      />
      <View>
        {changes.length === 0 && (
          <CardSegment isFirst isLast>
            <ListRow icon="check" title="No steps changed" />
          </CardSegment>
        )}
        {changes.map((change, index) => {
          const { label, icon, tone } = CHANGE_STYLES[change.kind];
          return (
            <CardSegment
              key={change.step.id}
              isFirst={index === 0}
              isLast={index === changes.length - 1}
            >
              <ListRow
                icon={icon}
                iconTone={tone}
                title={change.step.label}
                subtitle={describeStepChange(change, locale)}
                titleChip={<StatusChip label={label} tone={tone} />}
              />
            </CardSegment>
          );
        })}
      </View>
    </>
  );
}
