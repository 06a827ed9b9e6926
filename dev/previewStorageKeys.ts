/** localStorage keys that override the preview's environment in one browser context. */
export const PREVIEW_STORAGE_KEYS = {
  apiUrl: "preview.apiUrl",
  freeByteCount: "preview.freeByteCount",
};
