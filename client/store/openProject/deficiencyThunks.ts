import type { DisplayedResponse } from "@/domain/entities";
import { getUserNames, listDeficiencies } from "@/lib/database";

import { withOpenProject } from "./loadThunks";

export interface ListedDeficiency {
  response: DisplayedResponse;
  /** The user who last changed the response; undefined if this device has not received the name. */
  editorName: string | undefined;
}

/** A deficiency that the server has not numbered yet sorts last. */
function getSortKey(response: DisplayedResponse): number {
  return response.deficiency_number ?? Number.MAX_SAFE_INTEGER;
}

export const loadDeficiencies = withOpenProject(
  async (database, projectId): Promise<ListedDeficiency[]> => {
    const responses = await listDeficiencies(database, projectId);
    const userNames = await getUserNames(database);
    return responses
      .sort((left, right) => getSortKey(left) - getSortKey(right))
      .map((response) => ({ response, editorName: userNames[response.entered_by] }));
  },
);
