import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import { isProjectEditable, type DeviceProject } from "@/lib/database";

import { nodesSaved, responsesSaved } from "../openProject/actions";

interface ProjectsState {
  list: DeviceProject[];
  /** Null until the first sync of this user on this device. */
  lastSyncedAt: string | null;
  /** Incremented by each reload, so that screens that query the database can do the same. */
  reloadCount: number;
}

const initialState: ProjectsState = { list: [], lastSyncedAt: null, reloadCount: 0 };

export function countUnsyncedChanges(projects: DeviceProject[]): number {
  return projects.reduce((count, project) => count + project.unsynced_count, 0);
}

function findProject(state: ProjectsState, projectId: string | null): DeviceProject | undefined {
  return state.list.find((project) => project.id === projectId);
}

export const projectsSlice = createSlice({
  name: "projects",
  initialState,
  reducers: {
    projectsLoaded: (state, action: PayloadAction<Omit<ProjectsState, "reloadCount">>) => ({
      ...action.payload,
      reloadCount: state.reloadCount + 1,
    }),
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(responsesSaved, nodesSaved), (state, { payload }) => {
      const index = state.list.findIndex((project) => project.id === payload.project.id);
      if (index >= 0) state.list[index] = payload.project;
    });
  },
  selectors: {
    selectProjects: (state) => state.list,
    selectProject: findProject,
    selectLastSyncedAt: (state) => state.lastSyncedAt,
    selectReloadCount: (state) => state.reloadCount,
    selectUnsyncedCount: (state) => countUnsyncedChanges(state.list),
    selectIsProjectEditable(state, projectId: string | null) {
      const project = findProject(state, projectId);
      return project !== undefined && isProjectEditable(project);
    },
  },
});

export const { projectsLoaded } = projectsSlice.actions;
export const {
  selectProjects,
  selectProject,
  selectLastSyncedAt,
  selectReloadCount,
  selectUnsyncedCount,
  selectIsProjectEditable,
} = projectsSlice.selectors;
