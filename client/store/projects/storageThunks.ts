import { getStorageUsage } from "@/lib/database";

import { refreshFreeStorage } from "../device";
import type { AppThunk } from "../types";

/** Resolves to the byte count of each project on the device, by project id. */
export const measureStorage: AppThunk<Promise<Map<string, number>>> = async (
  dispatch,
  _getState,
  services,
) => {
  const usage = await getStorageUsage(services.getSession().database);
  await dispatch(refreshFreeStorage());
  return new Map(usage.map(({ projectId, byteCount }) => [projectId, byteCount]));
};
