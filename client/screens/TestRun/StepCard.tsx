import { useState, type ComponentType } from "react";
import { Keyboard } from "react-native";

import { FieldError, InlineNotice, SurfaceCard, useConfirmation } from "@/components";
import { isStepMissing } from "@/domain/completion";
import type { Step, StepInput } from "@/domain/entities";

import { CameraDeniedNotice } from "./camera/CameraDeniedNotice";
import { DeficiencyPanel } from "./DeficiencyPanel";
import { StepNote } from "./StepNote";
import { StepOverlays, type StepOverlayName } from "./StepOverlays";
import { StepPhotos } from "./StepPhotos";
import { CalculatedStep } from "./steps/CalculatedStep";
import { CheckStep } from "./steps/CheckStep";
import { ChoiceStep } from "./steps/ChoiceStep";
import { NotApplicableStep } from "./steps/NotApplicableStep";
import { NumberStep } from "./steps/NumberStep";
import { PhotoStep } from "./steps/PhotoStep";
import type { StepBodyProps, StepCommands } from "./steps/stepBody";
import { TextStep } from "./steps/TextStep";
import { StepSyncNotice } from "./StepSyncNotice";
import { useTestRunItem } from "./TestRunContext";
import { useStepResponse } from "./useStepResponse";

const STEP_BODIES: Record<StepInput, ComponentType<StepBodyProps>> = {
  check: CheckStep,
  number: NumberStep,
  text: TextStep,
  choice: ChoiceStep,
  photo: PhotoStep,
  calculated: CalculatedStep,
};

interface StepCardProps {
  step: Step;
  stepIndex: number;
  /** Whether the route points at this step. */
  isHighlighted: boolean;
  /** Whether one of its inputs was the last to have the focus, or else the route points at it. */
  isCurrent: boolean;
}

export function StepCard({ step, stepIndex, isHighlighted, isCurrent }: StepCardProps) {
  const confirm = useConfirmation();
  const { isEditable, cameraAccess } = useTestRunItem();
  const editor = useStepResponse(step, stepIndex);
  const [overlayName, setOverlayName] = useState<StepOverlayName | null>(null);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const [hasRequestedCamera, setHasRequestedCamera] = useState(false);

  const { content, response } = editor;
  const StepBody = content.na ? NotApplicableStep : STEP_BODIES[step.input];
  const doesBodyShowPhotos = step.input === "photo" && !content.na;
  const isNoteVisible = isNoteOpen || content.note !== "";
  const blocksSubmit = isHighlighted && isStepMissing(step, response);
  const currentColor = isCurrent ? "primary" : undefined;

  async function handleTakePhoto() {
    Keyboard.dismiss();
    setHasRequestedCamera(true);
    if (await cameraAccess.requestAccess()) setOverlayName("camera");
  }

  async function handleRemoveDeficiency() {
    const isConfirmed = await confirm({
      title: "Remove this deficiency?",
      message:
        "Its description is deleted, and the step keeps its photos. If the work was done, mark it corrected instead.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed)
      await editor.applyChanges({ deficiency_status: null, deficiency_description: "" });
  }

  const commands: StepCommands = {
    openMenu: () => setOverlayName("menu"),
    openNote: () => setIsNoteOpen(true),
    markNotApplicable: () => setOverlayName("notApplicable"),
    describeDeficiency: () => setOverlayName("deficiency"),
    removeDeficiency: () => void handleRemoveDeficiency(),
    takePhoto: () => void handleTakePhoto(),
  };

  return (
    <SurfaceCard
      testID={`step-${step.label}`}
      outlineColor={blocksSubmit ? "danger" : currentColor}
    >
      <StepBody editor={editor} commands={commands} isNoteVisible={isNoteVisible}>
        {editor.actionError !== null && <FieldError message={`Not saved. ${editor.actionError}`} />}
        {blocksSubmit && (
          <InlineNotice
            tone="danger"
            message="Answer this step or mark it N/A before you submit."
          />
        )}
        <StepSyncNotice syncState={response?.sync_state ?? null} />
        {isNoteVisible && <StepNote editor={editor} onEdit={commands.openNote} />}
        <DeficiencyPanel editor={editor} onTakePhoto={commands.takePhoto} />
        {!doesBodyShowPhotos && content.photo_ids.length > 0 && (
          <StepPhotos editor={editor} onTakePhoto={commands.takePhoto} />
        )}
        {!doesBodyShowPhotos && hasRequestedCamera && cameraAccess.isDenied && (
          <CameraDeniedNotice />
        )}
      </StepBody>
      {overlayName !== null && isEditable && (
        <StepOverlays
          overlayName={overlayName}
          editor={editor}
          commands={commands}
          isNoteVisible={isNoteVisible}
          onClose={() => setOverlayName(null)}
        />
      )}
    </SurfaceCard>
  );
}
