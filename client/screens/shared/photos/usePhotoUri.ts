import { useMemo } from "react";

import { useDeviceQuery } from "@/hooks/useDeviceQuery";
import { loadPhotoUri } from "@/store/sync/syncThunks";

/** A photo from another device is downloaded and cached; a failed load repeats after each sync. */
export function usePhotoUri(projectId: string, photoId: string, size: "full" | "thumbnail") {
  const query = useMemo(
    () => loadPhotoUri({ projectId, photoId, size }),
    [projectId, photoId, size],
  );
  const { data: uri, failure, reload } = useDeviceQuery(query);
  return { uri, failure, reload };
}
