export { mergeConflict, resolveConflict, type ConflictPick, type ConflictSide } from "./conflicts";
export { EditRefusedError } from "./editRefusedError";
export type { PhotoSize } from "./filePaths";
export { addPhoto, removePhoto } from "./photoEdits";
export { applyPlanUpdates, listPlanUpdates } from "./planUpdates";
export {
  countSubtreeResponses,
  getNodes,
  getProject,
  getProjectTree,
  getResponses,
  getUserNames,
  isProjectEditable,
  listCatalogueTemplates,
  listDeficiencies,
  listProjects,
} from "./projectQueries";
export { getStorageUsage, type ProjectStorageUsage, removeProjectDownload } from "./projectStorage";
export { discardSyncItem, retrySyncItems } from "./refusedItems";
export { saveResponseEdits } from "./responseEdits";
export {
  getDeviceId,
  getLastSyncTime,
  getSetting,
  listSettings,
  removeSetting,
  saveSetting,
} from "./settings";
export { cancelSubmit, dismissSubmitRefusal, queueSubmit } from "./submit";
export {
  type DescribedSyncItem,
  getSyncQueue,
  listDependants,
  type ProjectSyncQueue,
  type RefusedSyncItem,
  type ResponseConflict,
} from "./syncQueue";
export { saveTreeEdits } from "./treeEdits";
export type * from "./types";
export { deleteUserData, openUserDatabase, type UserDatabase } from "./userDatabase";
