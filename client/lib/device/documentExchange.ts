import { shareAsync } from "expo-sharing";

import type { DocumentExchange } from "./adapters";
import { getDocumentFile } from "./fileStorage";
import { pickSpreadsheet } from "./pickSpreadsheet";

export const documentExchange: DocumentExchange = {
  pickSpreadsheet,
  share: (path, mimeType) => shareAsync(getDocumentFile(path).uri, { mimeType }),
};
