import type { components } from "@/lib/api/schema.generated";

import { authorApi } from "../authorApi";
import { callServer } from "../serverRequests";

export type TeamMember = components["schemas"]["TeamMember"];
type NewTeamMember = components["schemas"]["NewTeamMember"];
export type TeamMemberPatch = components["schemas"]["TeamMemberPatch"];

export const { useListTeamQuery, useInviteMemberMutation, useUpdateMemberMutation } =
  authorApi.injectEndpoints({
    endpoints: (build) => ({
      listTeam: build.query<{ members: TeamMember[] }, void>({
        queryFn: (_argument, api) => callServer(api, (client) => client.GET("/team")),
        providesTags: ["Team"],
      }),
      inviteMember: build.mutation<TeamMember, NewTeamMember>({
        queryFn: (body, api) => callServer(api, (client) => client.POST("/team", { body })),
        invalidatesTags: ["Team"],
      }),
      updateMember: build.mutation<TeamMember, { memberId: string; body: TeamMemberPatch }>({
        queryFn: ({ memberId, body }, api) =>
          callServer(
            api,
            (client) =>
              client.PATCH("/team/{member_id}", {
                params: { path: { member_id: memberId } },
                body,
              }),
            // The member may be the signed-in user, whose name and role arrive by pull.
            { pullAfter: true },
          ),
        invalidatesTags: ["Team"],
      }),
    }),
  });
