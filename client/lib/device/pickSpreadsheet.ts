import { getDocumentAsync } from "expo-document-picker";

import type { PickedDocument } from "./adapters";

const SPREADSHEET_MIME_TYPES = [
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "text/csv",
  "text/tab-separated-values",
  "text/plain",
  // Android file providers report a CSV file as one of these.
  "text/comma-separated-values",
  "application/csv",
  "application/vnd.ms-excel",
];

export async function pickSpreadsheet(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES, base64: false });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? null } : null;
}
