from uuid import UUID

from apiflask import APIBlueprint

from plenum.auth.access import AUTHOR_ONLY, get_current_user, token_auth
from plenum.projects.schemas import ProjectSummary
from plenum.review import actions, service
from plenum.review.schemas import (
    ProjectCompletion,
    ProjectReturn,
    ReviewHistory,
    ReviewPage,
    ReviewQuery,
)

blueprint = APIBlueprint("review", __name__, url_prefix="/projects/<uuid:project_id>")


@blueprint.get("/review")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(ReviewQuery, location="query")
@blueprint.output(ReviewPage)
def get_review_page(project_id: UUID, query_data: ReviewQuery) -> ReviewPage:
    """Read one page of a project's items, in tree order, with the readings that match a filter."""
    return service.get_review_page(get_current_user(), project_id, query_data)


@blueprint.get("/nodes/<uuid:node_id>/steps/<uuid:step_key>/history")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(ReviewHistory)
def get_reading_history(project_id: UUID, node_id: UUID, step_key: UUID) -> ReviewHistory:
    """List every revision of the response to one step."""
    return service.get_reading_history(get_current_user(), project_id, node_id, step_key)


@blueprint.post("/nodes/<uuid:node_id>/restore")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output({}, status_code=204)
def restore_node(project_id: UUID, node_id: UUID) -> str:
    """Restore a deleted node with its descendants and their responses."""
    actions.restore_node(get_current_user(), project_id, node_id)
    return ""


@blueprint.post("/return")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(ProjectReturn)
@blueprint.output(ProjectSummary)
def return_project(project_id: UUID, json_data: ProjectReturn) -> ProjectSummary:
    """Return a submitted project to its technicians, with a comment."""
    return actions.return_project(get_current_user(), project_id, json_data.comment)


@blueprint.post("/complete")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.input(ProjectCompletion)
@blueprint.output(ProjectSummary)
def complete_project(project_id: UUID, json_data: ProjectCompletion) -> ProjectSummary:
    """Mark a submitted project complete, unless it changed after the version that was reviewed."""
    return actions.complete_project(get_current_user(), project_id, json_data.reviewed_version)


@blueprint.post("/reopen")
@blueprint.auth_required(token_auth, roles=AUTHOR_ONLY)
@blueprint.output(ProjectSummary)
def reopen_project(project_id: UUID) -> ProjectSummary:
    """Put a complete project back in progress."""
    return actions.reopen_project(get_current_user(), project_id)
