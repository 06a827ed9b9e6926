from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request

from plenum.auth.access import get_current_session, get_current_user, token_auth
from plenum.sync.downloads import release_download
from plenum.sync.project_list import get_project_list
from plenum.sync.pull import serialise_bundle, serialise_record_page
from plenum.sync.push import push_items
from plenum.sync.push_schemas import PushRequest
from plenum.sync.schemas import BundleQuery, ProjectList, PullQuery, PushReply, RecordPage
from plenum.uploads import accept_upload

# A device halves a batch that is refused for its size, and one item is at most about 50 kB.
MAX_PUSH_BYTES = 4 * 1024 * 1024

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/projects")
@blueprint.auth_required(token_auth)
@blueprint.output(ProjectList)
def list_projects() -> ProjectList:
    """List the projects that the user may read."""
    token = request.authorization and request.authorization.token
    return get_project_list(get_current_session(), token or "")


@blueprint.get("/projects/<uuid:project_id>/bundle")
@blueprint.auth_required(token_auth)
@blueprint.input(BundleQuery, location="query")
@blueprint.output(RecordPage)
def get_project_bundle(project_id: UUID, query_data: BundleQuery) -> Response:
    """Start a download: the template versions and the first page of records."""
    page_json = serialise_bundle(get_current_user(), project_id, query_data.device_id)
    return Response(page_json, mimetype="application/json")


@blueprint.delete("/projects/<uuid:project_id>/downloads/<uuid:device_id>")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_download(project_id: UUID, device_id: UUID) -> str:
    """Record that the device has removed the project."""
    release_download(get_current_user(), project_id, device_id)
    return ""


@blueprint.get("/sync/pull")
@blueprint.auth_required(token_auth)
@blueprint.input(PullQuery, location="query")
@blueprint.output(RecordPage)
def pull_changes(query_data: PullQuery) -> Response:
    """Get the next page of a project's changes."""
    page_json = serialise_record_page(
        get_current_user(),
        query_data.project_id,
        query_data.since,
        count_remaining=query_data.count_remaining,
    )
    return Response(page_json, mimetype="application/json")


@blueprint.post("/sync/push")
@blueprint.auth_required(token_auth)
@accept_upload(MAX_PUSH_BYTES)
@blueprint.input(PushRequest)
@blueprint.output(PushReply)
def push_changes(json_data: PushRequest) -> PushReply:
    """Apply a batch of SyncItems. Each is accepted, in conflict or refused on its own."""
    return push_items(get_current_user(), json_data)
