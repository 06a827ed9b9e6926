import type { DocumentExchange } from "@/lib/device/adapters";
import { pickSpreadsheet } from "@/lib/device/pickSpreadsheet";

import { browserFileStorage } from "./browserFileStorage";

export const browserDocumentExchange: DocumentExchange = {
  pickSpreadsheet,

  /** A browser download stands in for the share sheet. */
  async share(path) {
    const uri = await browserFileStorage.getUri(path);
    if (uri === null) throw new Error(`no file exists at path ${path}`);
    const link = document.createElement("a");
    link.href = uri;
    link.download = path.slice(path.lastIndexOf("/") + 1);
    link.click();
  },
};
