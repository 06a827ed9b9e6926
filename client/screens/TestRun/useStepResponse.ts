import { useState } from "react";

import {
  EMPTY_RESPONSE_CONTENT,
  type DisplayedResponse,
  type ResponseContent,
  type Step,
} from "@/domain/entities";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { SaveState } from "@/hooks/useFieldEntry";
import { useUnsavedReport } from "@/hooks/useUnsavedReport";
import { describeError } from "@/lib/api/errorMessages";
import type { ResponseEdit } from "@/lib/database";
import { attachPhoto, detachPhoto, saveResponses } from "@/store/openProject/editThunks";
import { selectResponse } from "@/store/openProject/selectors";

import { useTestRunItem } from "./TestRunContext";

export type ResponseChanges = ResponseEdit["changes"];

export interface StepResponseEditor {
  step: Step;
  stepIndex: number;
  response: DisplayedResponse | undefined;
  content: ResponseContent;
  baseRev: number | null;
  /** For typed text, whose input supplies baseRev and shows the outcome. Rejects on failure. */
  saveEntry(changes: ResponseChanges, baseRev: number | null): Promise<void>;
  /** These three resolve to whether the write committed, and set actionState. */
  applyChanges(changes: ResponseChanges): Promise<boolean>;
  addPhoto(sourceUri: string): Promise<boolean>;
  removePhoto(photoId: string): Promise<boolean>;
  actionState: SaveState;
  actionError: string | null;
}

export function useStepResponse(step: Step, stepIndex: number): StepResponseEditor {
  const dispatch = useAppDispatch();
  const { nodeId } = useTestRunItem();
  const response = useAppSelector((state) => selectResponse(state, nodeId, step.step_key));
  const [action, setAction] = useState<Pick<StepResponseEditor, "actionState" | "actionError">>({
    actionState: "idle",
    actionError: null,
  });
  const reportIfUnmounted = useUnsavedReport(step.label, action.actionError);
  const target = { nodeId, step, baseRev: response?.base_rev ?? null };

  function saveEntry(changes: ResponseChanges, baseRev: number | null) {
    // A note or N/A on a filled value leaves it marked as filled.
    const entryMethod = "value_num" in changes ? "typed" : (response?.entry_method ?? "typed");
    return dispatch(saveResponses([{ nodeId, step, baseRev, changes, entryMethod }]));
  }

  async function trackAction(write: Promise<void>) {
    const actionError = await write.then(() => null, describeError);
    setAction({ actionState: actionError === null ? "saved" : "not_saved", actionError });
    reportIfUnmounted(actionError);
    return actionError === null;
  }

  return {
    step,
    stepIndex,
    response,
    content: response ?? EMPTY_RESPONSE_CONTENT,
    baseRev: target.baseRev,
    saveEntry,
    applyChanges: (changes) => trackAction(saveEntry(changes, target.baseRev)),
    addPhoto: (sourceUri) => trackAction(dispatch(attachPhoto(target, sourceUri))),
    removePhoto: (photoId) => trackAction(dispatch(detachPhoto(target, photoId))),
    ...action,
  };
}
