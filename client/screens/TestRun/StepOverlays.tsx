import { ActionMenuSheet, type MenuAction } from "@/components";
import { MAX_PHOTOS_PER_RESPONSE } from "@/domain/limits";
import { PHOTO_LIMIT_MESSAGE } from "@/lib/api/errorMessages";

import { CameraOverlay } from "./camera/CameraOverlay";
import { ExplanationSheet } from "./ExplanationSheet";
import type { StepCommands } from "./steps/stepBody";
import type { StepResponseEditor } from "./useStepResponse";

export type StepOverlayName = "menu" | "notApplicable" | "deficiency" | "camera";

interface StepOverlaysProps {
  overlayName: StepOverlayName;
  editor: StepResponseEditor;
  commands: StepCommands;
  isNoteVisible: boolean;
  onClose(): void;
}

function listMenuActions({ editor, commands, isNoteVisible }: StepOverlaysProps): MenuAction[] {
  const { step, content } = editor;
  const isAtPhotoLimit = content.photo_ids.length >= MAX_PHOTOS_PER_RESPONSE;
  const hasDeficiency = content.deficiency_status !== null;
  const actions: (MenuAction | false)[] = [
    !isNoteVisible && { label: "Add note", icon: "edit-3", onPress: commands.openNote },
    {
      label: "Add photo",
      icon: "camera",
      description: isAtPhotoLimit ? PHOTO_LIMIT_MESSAGE : undefined,
      disabled: isAtPhotoLimit,
      onPress: commands.takePhoto,
    },
    {
      label: hasDeficiency ? "Edit deficiency" : "Report deficiency",
      icon: "tool",
      onPress: commands.describeDeficiency,
    },
    {
      label: content.na ? "Edit N/A reason" : "Mark N/A",
      icon: "slash",
      onPress: commands.markNotApplicable,
    },
    step.input === "choice" &&
      content.value_text !== null &&
      !content.na && {
        label: "Clear answer",
        icon: "x-circle",
        onPress: () => void editor.applyChanges({ value_text: null }),
      },
    hasDeficiency && {
      label: "Remove deficiency",
      icon: "trash-2",
      isDestructive: true,
      onPress: commands.removeDeficiency,
    },
  ];
  return actions.filter((action) => action !== false);
}

export function StepOverlays(props: StepOverlaysProps) {
  const { overlayName, editor, onClose } = props;
  const { step, content } = editor;
  const hasDeficiency = content.deficiency_status !== null;
  switch (overlayName) {
    case "menu":
      return (
        <ActionMenuSheet
          isVisible
          title={step.label}
          actions={listMenuActions(props)}
          onClose={onClose}
        />
      );
    case "notApplicable":
      return (
        <ExplanationSheet
          editor={editor}
          title="Mark N/A"
          label="Reason"
          placeholder="Why doesn’t this step apply?"
          blankMessage="Enter a reason."
          submitLabel="Save as N/A"
          initialText={content.na_reason}
          createChanges={(reason) => ({ na: true, na_reason: reason })}
          onClose={onClose}
        />
      );
    case "deficiency":
      return (
        <ExplanationSheet
          editor={editor}
          title={hasDeficiency ? "Edit deficiency" : "Report deficiency"}
          label="Description"
          placeholder="What is wrong, and what would fix it?"
          blankMessage="Describe the deficiency."
          submitLabel="Save deficiency"
          initialText={content.deficiency_description}
          createChanges={(description) => ({
            deficiency_status: content.deficiency_status ?? "open",
            deficiency_description: description,
          })}
          onClose={onClose}
        />
      );
    case "camera":
      return (
        <CameraOverlay
          title={step.label}
          photoCount={content.photo_ids.length}
          onCapture={editor.addPhoto}
          onClose={onClose}
        />
      );
  }
}
