import { readFileReply } from "@/lib/api/apiError";
import { runWithTimeout } from "@/lib/api/requestTimeout";
import type { components } from "@/lib/api/schema.generated";
import type { PickedDocument } from "@/lib/device/adapters";

import { authorApi } from "./authorApi";
import { callThunk, createSessionApi } from "./serverRequests";
import type { AppThunk } from "./types";

type Schemas = components["schemas"];
export type ColumnMapping = Schemas["ColumnMapping"];
export type ScheduleCounts = Schemas["ScheduleCounts"];
export type ScheduleDesignStep = Schemas["ScheduleDesignStep"];
export type ScheduleNotice = Schemas["ScheduleNotice"];
export type ScheduleOptions = Schemas["ScheduleOptions"];
export type SchedulePreview = Schemas["SchedulePreview"];
export type SchedulePreviewGroup = Schemas["SchedulePreviewGroup"];
export type SchedulePreviewItem = Schemas["SchedulePreviewItem"];

interface ScheduleRequest {
  projectId: string;
  uri: string;
  options: ScheduleOptions;
}

export const pickScheduleFile: AppThunk<Promise<PickedDocument | null>> = (
  _dispatch,
  _getState,
  { adapters },
) => adapters.documents.pickSpreadsheet();

/** The server keeps no upload between requests, so each one carries the file. */
function uploadSchedule<Reply>(
  resource: "schedule-previews" | "schedule-imports",
  { projectId, uri, options }: ScheduleRequest,
  extraFields: Record<string, string> = {},
): AppThunk<Promise<Reply>> {
  return async (_dispatch, _getState, services) => {
    const fields = { options: JSON.stringify(options), ...extraFields };
    const reply = await runWithTimeout((signal, restartTimeout) => {
      const transfer = createSessionApi(services).getFileTransfer(
        `/projects/${projectId}/${resource}`,
        signal,
      );
      return services.adapters.files.upload({
        ...transfer,
        uri,
        fields,
        onProgress: restartTimeout,
      });
    }, services.getSession().abortController.signal);
    return readFileReply(reply) as Reply;
  };
}

export const { usePreviewScheduleQuery, useImportScheduleMutation } = authorApi.injectEndpoints({
  endpoints: (build) => ({
    previewSchedule: build.query<SchedulePreview, ScheduleRequest>({
      queryFn: (request, api) =>
        callThunk(api, uploadSchedule<SchedulePreview>("schedule-previews", request), {
          projectId: request.projectId,
        }),
    }),
    importSchedule: build.mutation<ScheduleCounts, ScheduleRequest & { planDigest: string }>({
      queryFn: ({ planDigest, ...request }, api) =>
        callThunk(
          api,
          uploadSchedule<ScheduleCounts>("schedule-imports", request, { plan_digest: planDigest }),
          {
            projectId: request.projectId,
            pullAfter: true,
          },
        ),
    }),
  }),
});
