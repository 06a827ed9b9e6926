export { EditRefusedError } from "./editRefusedError";
export type { PhotoSize } from "./filePaths";
export { addPhoto, removePhoto } from "./photoEdits";
export { applyPlanUpdates, listPlanUpdates } from "./planUpdates";
export {
  countSubtreeResponses,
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
export { saveTreeEdits } from "./treeEdits";
export type * from "./types";
export { deleteUserData, openUserDatabase, type UserDatabase } from "./userDatabase";
