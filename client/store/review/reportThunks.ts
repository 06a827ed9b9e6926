import type { ApiClient } from "@/lib/api/apiClient";
import { ApiError } from "@/lib/api/apiError";
import type { components } from "@/lib/api/schema.generated";
import { getUserDirectory } from "@/lib/database/filePaths";

import { createSessionApi } from "../serverRequests";
import { pushProjectChanges } from "../sync/syncThunks";
import type { AppThunk } from "../types";

export type ProjectReport = components["schemas"]["ReportReply"];
export type ReportFormat = ProjectReport["format"];

interface ReportRequest {
  projectId: string;
  format: ReportFormat;
  signal: AbortSignal;
  /** Called with each state that the server reports. The download follows status "ready". */
  onProgress(report: ProjectReport): void;
}

export interface DownloadedReport extends ProjectReport {
  path: string;
}

const POLL_INTERVAL_MS = 500;

const MIME_TYPES: Record<ReportFormat, string> = {
  pdf: "application/pdf",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

async function waitForReport(api: ApiClient, request: ReportRequest, utcOffsetMinutes: number) {
  const { projectId: project_id, format, signal, onProgress } = request;
  const body = { format, utc_offset_minutes: utcOffsetMinutes };
  let report = await api.request(
    (client) =>
      client.POST("/projects/{project_id}/reports", { params: { path: { project_id } }, body }),
    signal,
  );
  const params = { path: { project_id, report_id: report.id } };
  onProgress(report);
  while (report.status === "queued" || report.status === "running") {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    report = await api.request(
      (client) => client.GET("/projects/{project_id}/reports/{report_id}", { params }),
      signal,
    );
    onProgress(report);
  }
  if (report.status !== "ready") throw new ApiError("refused", { code: "report_failed" });
  return report;
}

/** Has the server build a report, and downloads it in place of the previous one. */
export function downloadReport(request: ReportRequest): AppThunk<Promise<DownloadedReport>> {
  return async (dispatch, _getState, services) => {
    const { projectId, signal } = request;
    const { files, getCurrentTime } = services.adapters;
    const api = createSessionApi(services);
    const directory = `${getUserDirectory(services.getSession().database.userId)}/reports`;

    await dispatch(pushProjectChanges(projectId));
    const report = await waitForReport(api, request, -getCurrentTime().getTimezoneOffset());
    const path = `${directory}/${report.file_name}`;
    await files.remove(directory);
    // No timeout: a report with photos can take minutes on a weak signal, and the user can cancel.
    const transfer = api.getFileTransfer(
      `/projects/${projectId}/reports/${report.id}/file`,
      signal,
    );
    await files.download(transfer, path).catch(() => {
      throw new ApiError("offline");
    });
    return { ...report, path };
  };
}

export function shareReport({ path, format }: DownloadedReport): AppThunk {
  return (_dispatch, _getState, { adapters }) => adapters.documents.share(path, MIME_TYPES[format]);
}
