import { AppText } from "@/components";
import { LowStorageNotice } from "@/screens/shared/sync/LowStorageNotice";

import type { StepBodyProps } from "./stepBody";
import { CameraDeniedNotice } from "../camera/CameraDeniedNotice";
import { StepPhotos, TakePhotoButton } from "../StepPhotos";
import { StepStatus, StepTitle } from "./StepTitle";
import { useTestRunItem } from "../TestRunContext";

export function PhotoStep({ editor, commands, children }: StepBodyProps) {
  const { isEditable, cameraAccess } = useTestRunItem();
  const hasPhotos = editor.content.photo_ids.length > 0;
  return (
    <>
      <StepTitle label={editor.step.label}>
        <StepStatus editor={editor} onMenuPress={commands.openMenu} />
      </StepTitle>
      {hasPhotos && <StepPhotos editor={editor} onTakePhoto={commands.takePhoto} />}
      {!hasPhotos && !isEditable && <AppText color="textMuted">No photo</AppText>}
      {!hasPhotos && isEditable && !cameraAccess.isDenied && (
        <TakePhotoButton stepLabel={editor.step.label} onPress={commands.takePhoto} />
      )}
      {isEditable && cameraAccess.isDenied && (
        <CameraDeniedNotice onMarkNotApplicable={commands.markNotApplicable} />
      )}
      {isEditable && <LowStorageNotice />}
      {children}
    </>
  );
}
