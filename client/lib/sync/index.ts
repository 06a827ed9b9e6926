export { getPhotoUri, type PhotoRequest } from "./photoFiles";
export { pullProject as downloadProject } from "./pullProject";
export { pullChanges, pushProject, runSync } from "./runSync";
export type * from "./types";
