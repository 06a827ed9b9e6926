import { useEffect, useEffectEvent, useRef } from "react";

import { useToast } from "@/components";

/**
 * Shows errorMessage in a toast if the caller unmounts while it is set. The returned function does
 * the same for a save that fails after the unmount, and does nothing before it.
 */
export function useUnsavedReport(label: string, errorMessage: string | null) {
  const showToast = useToast();
  const isMountedRef = useRef(true);

  function reportIfUnmounted(reason: string | null): void {
    if (isMountedRef.current || reason === null) return;
    showToast({ tone: "danger", message: `${label} was not saved. ${reason}` });
  }

  const reportErrorMessage = useEffectEvent(() => reportIfUnmounted(errorMessage));
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      reportErrorMessage();
    };
  }, []);

  return reportIfUnmounted;
}
