import { useEffect } from "react";

import { InlineNotice } from "@/components";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { LOW_STORAGE_BYTE_COUNT, refreshFreeStorage, selectIsStorageLow } from "@/store/device";

const LOW_STORAGE_MEGABYTES = LOW_STORAGE_BYTE_COUNT / 1_000_000;

/** Measures the free storage when it mounts, and renders nothing unless that is low. */
export function LowStorageNotice() {
  const dispatch = useAppDispatch();
  const isStorageLow = useAppSelector(selectIsStorageLow);
  useEffect(() => void dispatch(refreshFreeStorage()), [dispatch]);

  if (!isStorageLow) return null;
  return (
    <InlineNotice
      tone="warning"
      icon="hard-drive"
      title="Storage is low"
      message={`Less than ${LOW_STORAGE_MEGABYTES} MB is free. Free up space so that photos and downloads can be saved.`}
    />
  );
}
