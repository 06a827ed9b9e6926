// Each thunk resolves after its commit, and rejects with nothing written.

import {
  addPhoto,
  removePhoto,
  saveResponseEdits,
  saveTreeEdits,
  type ResponseEdit,
  type ResponseTarget,
  type SavedResponses,
  type TreeEdit,
  type UserDatabase,
} from "@/lib/database";

import { refreshFreeStorage } from "../device";
import { refreshProject } from "../projects/projectThunks";
import type { AppThunk } from "../types";
import { nodesSaved, responsesSaved } from "./actions";
import { withOpenProject } from "./loadThunks";

interface DesignValueEdit {
  nodeId: string;
  stepKey: string;
  value: number | null;
}

function writeResponses(
  write: (database: UserDatabase, projectId: string) => Promise<SavedResponses>,
): AppThunk {
  return async (dispatch) => {
    dispatch(responsesSaved(await dispatch(withOpenProject(write))));
  };
}

export function saveResponses(edits: ResponseEdit[]): AppThunk {
  return writeResponses((database, projectId) => saveResponseEdits(database, projectId, edits));
}

export function attachPhoto(target: ResponseTarget, sourceUri: string): AppThunk {
  return async (dispatch) => {
    await dispatch(
      writeResponses((database, projectId) => addPhoto(database, projectId, target, sourceUri)),
    );
    await dispatch(refreshFreeStorage());
  };
}

export function detachPhoto(target: ResponseTarget, photoId: string): AppThunk {
  return writeResponses((database, projectId) => removePhoto(database, projectId, target, photoId));
}

export function saveDesignValues(edits: DesignValueEdit[]): AppThunk {
  const patches = edits.map(({ nodeId, stepKey, value }): TreeEdit => ({
    action: "patch",
    nodeId,
    design_values: { [stepKey]: value },
  }));
  return async (dispatch) => {
    const saved = await dispatch(
      withOpenProject((database, projectId) => saveTreeEdits(database, projectId, patches)),
    );
    dispatch(nodesSaved(saved));
  };
}

export function editTree(edits: TreeEdit[]): AppThunk {
  return async (dispatch) => {
    const { project } = await dispatch(
      withOpenProject((database, projectId) => saveTreeEdits(database, projectId, edits)),
    );
    await dispatch(refreshProject(project.id));
  };
}
