from uuid import UUID

from apiflask import APIBlueprint

from plenum.auth.access import AUTHOR_ONLY, get_current_user, token_auth
from plenum.team import service
from plenum.team.schemas import NewTeamMember, TeamMember, TeamMemberList, TeamMemberPatch

blueprint = APIBlueprint("team", __name__)


@blueprint.get("/team")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(TeamMemberList)
def list_members() -> TeamMemberList:
    """List the organisation's users by name, deactivated ones included."""
    return TeamMemberList.model_validate({"members": service.list_members(get_current_user())})


@blueprint.post("/team")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(NewTeamMember)
@blueprint.output(TeamMember, status_code=201)
def invite_member(json_data: NewTeamMember) -> TeamMember:
    """Create a user and e-mail an invitation."""
    return TeamMember.model_validate(service.invite_member(get_current_user(), json_data))


@blueprint.patch("/team/<uuid:member_id>")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(TeamMemberPatch)
@blueprint.output(TeamMember)
def update_member(member_id: UUID, json_data: TeamMemberPatch) -> TeamMember:
    """Rename, deactivate or reactivate a user, or change the role."""
    member = service.update_member(get_current_user(), member_id, json_data)
    return TeamMember.model_validate(member)
