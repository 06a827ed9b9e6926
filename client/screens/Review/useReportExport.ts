import { useEffect, useRef, useState } from "react";

import { useAppDispatch } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import {
  downloadReport,
  type DownloadedReport,
  type ProjectReport,
  type ReportFormat,
} from "@/store/review/reportThunks";

export interface ReportExport {
  format: ReportFormat;
  /** Null until the server has accepted the request. */
  report: ProjectReport | null;
  errorMessage: string | null;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useReportExport(
  projectId: string,
  onDownloaded: (report: DownloadedReport) => void,
) {
  const dispatch = useAppDispatch();
  const [currentExport, setCurrentExport] = useState<ReportExport | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function cancelExport() {
    abortController.current?.abort();
    setCurrentExport(null);
  }

  function startExport(format: ReportFormat) {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;

    function updateExport(report: ProjectReport | null, errorMessage: string | null = null) {
      if (!signal.aborted) setCurrentExport({ format, report, errorMessage });
    }

    updateExport(null);
    dispatch(downloadReport({ projectId, format, signal, onProgress: updateExport })).then(
      (report) => !signal.aborted && onDownloaded(report),
      (error: unknown) => updateExport(null, describeError(error)),
    );
  }

  return { currentExport, startExport, cancelExport };
}
