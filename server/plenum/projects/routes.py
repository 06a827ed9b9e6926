from uuid import UUID

from apiflask import APIBlueprint

from plenum.auth.access import AUTHOR_ONLY, get_current_user, token_auth
from plenum.projects import service
from plenum.projects.access import get_project
from plenum.projects.schemas import AssigneeList, NewProject, ProjectPatch, ProjectSummary

blueprint = APIBlueprint("projects", __name__)


@blueprint.post("/projects")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(NewProject)
@blueprint.output(ProjectSummary, status_code=201)
def create_project(json_data: NewProject) -> ProjectSummary:
    """Create a draft project."""
    author = get_current_user()
    project = service.create_project(author, json_data)
    return service.summarise_project(author, project)


@blueprint.patch("/projects/<uuid:project_id>")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(ProjectPatch)
@blueprint.output(ProjectSummary)
def update_project(project_id: UUID, json_data: ProjectPatch) -> ProjectSummary:
    """Change a project's name, site or work type."""
    author = get_current_user()
    project = service.update_project(author, project_id, json_data)
    return service.summarise_project(author, project)


@blueprint.get("/projects/<uuid:project_id>/assignments")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(AssigneeList)
def list_assignees(project_id: UUID) -> AssigneeList:
    """List the users assigned to a project."""
    project = get_project(get_current_user(), project_id)
    return AssigneeList(user_ids=sorted(service.get_assignee_ids(project)))


@blueprint.put("/projects/<uuid:project_id>/assignments")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(AssigneeList)
@blueprint.output(ProjectSummary)
def replace_assignees(project_id: UUID, json_data: AssigneeList) -> ProjectSummary:
    """Replace the users assigned to a project, which moves it between draft and assigned."""
    author = get_current_user()
    project = service.replace_assignees(author, project_id, set(json_data.user_ids))
    return service.summarise_project(author, project)
