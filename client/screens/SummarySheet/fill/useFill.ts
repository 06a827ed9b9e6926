import { useState } from "react";

import { useToast } from "@/components";
import { formatCount } from "@/domain/countFormat";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import {
  createFillPreviewSelector,
  fillCells,
  undoFill,
  type FillPreview,
  type FillRecord,
  type FillRequest,
} from "@/store/summarySheet/fillThunks";

interface FillActions {
  isBusy: boolean;
  canUndo: boolean;
  /** Resolves to false, after showing the error, if nothing was written. */
  applyFill(request: FillRequest): Promise<boolean>;
  undoLastFill(): Promise<boolean>;
}

/** Null without a request, so that typing in a cell never recomputes a preview. */
export function useFillPreview(request: FillRequest | null): FillPreview | null {
  return useAppSelector(request ? createFillPreviewSelector(request) : () => null);
}

/** Undo needs the filled rows' responses, so it is offered only on the tab of templateId. */
export function useFillActions(templateId: string): FillActions {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const [isBusy, setIsBusy] = useState(false);
  const [lastFill, setLastFill] = useState<{ templateId: string; record: FillRecord } | null>(null);

  async function runAction(action: () => Promise<string>): Promise<boolean> {
    setIsBusy(true);
    const outcome = await action().then(
      (message) => ({ tone: "success" as const, message }),
      (error) => ({ tone: "danger" as const, message: `Not saved. ${describeError(error)}` }),
    );
    setIsBusy(false);
    showToast(outcome);
    return outcome.tone === "success";
  }

  return {
    isBusy,
    canUndo: lastFill?.templateId === templateId,
    applyFill: (request) =>
      runAction(async () => {
        const record = await dispatch(fillCells(request));
        setLastFill({ templateId, record });
        return `Filled ${formatCount(record.cells.length, "cell")}`;
      }),
    undoLastFill: () =>
      runAction(async () => {
        const restoredCount = lastFill ? await dispatch(undoFill(lastFill.record)) : 0;
        setLastFill(null);
        return `Restored ${formatCount(restoredCount, "cell")}`;
      }),
  };
}
