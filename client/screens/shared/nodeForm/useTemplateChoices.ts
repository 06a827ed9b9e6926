import type { TemplateVersion } from "@/domain/entities";
import { compareNames } from "@/domain/text";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDeviceQuery } from "@/hooks/useDeviceQuery";
import { selectTemplateVersions } from "@/store/openProject/selectors";
import { loadAttachableTemplates } from "@/store/templates/templateThunks";

import type { TemplateChoice } from "./nodeFormSchema";

function createChoice(name: string, version: TemplateVersion): TemplateChoice {
  const designSteps = version.steps.filter((step) => step.design_source === "per_equipment");
  return { id: version.template_id, name, designSteps };
}

/** Each template has the steps of the project's version. attachedId is listed even if archived. */
export function useTemplateChoices(attachedId: string | null): TemplateChoice[] {
  const projectVersions = useAppSelector(selectTemplateVersions);
  const { data: templates = [] } = useDeviceQuery(loadAttachableTemplates);
  const choices = templates.map((template) =>
    createChoice(template.name, projectVersions[template.id] ?? template.latest_version),
  );
  const attachedVersion = projectVersions[attachedId ?? ""];
  if (attachedVersion && !choices.some((choice) => choice.id === attachedId)) {
    choices.push(createChoice(attachedVersion.template_name, attachedVersion));
  }
  return choices.sort((left, right) => compareNames(left.name, right.name));
}
