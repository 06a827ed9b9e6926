import { createAction } from "@reduxjs/toolkit";

import type {
  DisplayedNode,
  ProjectTree,
  ResponsesByNodeId,
  SavedResponses,
  SavedTreeEdits,
} from "@/lib/database";

export const projectOpened = createAction<string>("openProject/opened");
export const projectLoaded = createAction<{ projectId: string } & ProjectTree>(
  "openProject/loaded",
);
export const nodesLoaded = createAction<{ projectId: string; nodes: DisplayedNode[] }>(
  "openProject/nodesLoaded",
);
export const projectLoadFailed = createAction<{ projectId: string }>("openProject/loadFailed");

/** A screen declares the nodes whose responses it shows. An empty nodeIds releases them. */
export const responsesRetained = createAction<{ holderId: string; nodeIds: readonly string[] }>(
  "openProject/responsesRetained",
);
export const responsesLoaded = createAction<{ projectId: string; responses: ResponsesByNodeId }>(
  "openProject/responsesLoaded",
);
export const responsesSaved = createAction<SavedResponses>("openProject/responsesSaved");

/** For edits that leave the structure of the tree as it is. */
export const nodesSaved = createAction<SavedTreeEdits>("openProject/nodesSaved");
