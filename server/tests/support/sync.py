"""Builds SyncItems and sends them as a device does."""

from io import BytesIO
from uuid import uuid4

from PIL import Image
from sqlalchemy import select

from plenum.domain.responses import compute_response_id
from plenum.extensions import db
from plenum.models import Response, ResponseRevision
from tests.support.clients import create_client


def build_item(project_id, entity, entity_id, payload, op="upsert"):
    return {
        "id": uuid4(),
        "project_id": project_id,
        "entity": entity,
        "entity_id": entity_id,
        "op": op,
        "payload": payload,
    }


def build_response_item(node, step, **payload):
    defaults = {
        "node_id": node.id,
        "step_key": step.step_key,
        "step_id": step.id,
        "base_rev": None,
        "entered_at": "2026-03-02T15:04:05.678Z",
    }
    response_id = compute_response_id(node.id, step.step_key)
    return build_item(node.project_id, "response", response_id, defaults | payload)


def build_add_item(project, parent_id=None, version=None, **payload):
    """Add a system, or equipment if parent_id is given. The node's id is item["entity_id"]."""
    defaults = {
        "action": "add",
        "parent_id": parent_id,
        "kind": "equipment" if parent_id else "system",
        "name": "VAV box",
        "sort": 0,
    }
    if version:
        defaults |= {"template_id": version.template_id, "template_version_id": version.id}
    return build_item(project.id, "node", uuid4(), defaults | payload)


def build_patch_item(node, **payload):
    return build_item(node.project_id, "node", node.id, {"action": "patch", **payload})


def build_move_item(node, parent_id, sort=0):
    payload = {"action": "move", "parent_id": parent_id, "sort": sort}
    return build_item(node.project_id, "node", node.id, payload)


def build_delete_item(node):
    return build_item(node.project_id, "node", node.id, {}, op="delete")


def build_submit_item(project, versions=(), **payload):
    defaults = {
        "review_round": project.review_round,
        "template_version_ids": [version.id for version in versions],
    }
    return build_item(project.id, "submit", project.id, defaults | payload)


def encode_image(size=(64, 48), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, "steelblue").save(output, image_format, **options)
    return output.getvalue()


def get_json(response):
    assert response.status_code == 200, response.text
    return response.json


class SyncClient:
    """One signed-in device."""

    def __init__(self, user):
        self.http = create_client(user)
        self.device_id = uuid4()

    def send_push(self, *items):
        return self.http.post("/sync/push", json={"device_id": self.device_id, "items": items})

    def push_items(self, *items):
        """Return the result of each item."""
        return get_json(self.send_push(*items))["results"]

    def push_item(self, item):
        return self.push_items(item)[0]

    def download_bundle(self, project):
        query = {"device_id": self.device_id}
        return get_json(self.http.get(f"/projects/{project.id}/bundle", query_string=query))

    def pull_page(self, project, since, **query):
        query |= {"project_id": project.id, "since": since}
        return get_json(self.http.get("/sync/pull", query_string=query))

    def release_download(self, project):
        return self.http.delete(f"/projects/{project.id}/downloads/{self.device_id}")

    def upload_photo(self, photo_id, content=None):
        file = (BytesIO(encode_image() if content is None else content), "photo.jpg")
        form = {"id": photo_id, "device_id": self.device_id, "file": file}
        return self.http.post("/photos", data=form)


def push_accepted_items(user, *items):
    """Push from a new device of user, and fail unless every item is accepted."""
    results = SyncClient(user).push_items(*items)
    assert [result for result in results if result["status"] != "ok"] == []
    return results


def find_response(node, step):
    return db.session.get(Response, compute_response_id(node.id, step.step_key))


def push_response(user, node, step, **payload):
    """Replace the whole content of the response, and return its row."""
    response = find_response(node, step)
    base_rev = response.server_rev if response else None
    push_accepted_items(user, build_response_item(node, step, base_rev=base_rev, **payload))
    return find_response(node, step)


def list_revisions(node, step):
    return db.session.scalars(
        select(ResponseRevision)
        .filter_by(response_id=compute_response_id(node.id, step.step_key))
        .order_by(ResponseRevision.server_rev)
    ).all()


def get_error_code(result):
    """result is the result of a pushed item, or the body of a refused request."""
    return result["error"]["code"]


def replace_assignees(author, project, users):
    body = {"user_ids": [user.id for user in users]}
    get_json(create_client(author).put(f"/projects/{project.id}/assignments", json=body))


def update_project_version(author, project, version):
    body = {"version_id": version.id, "project_ids": [project.id]}
    path = f"/templates/{version.template_id}/project-updates"
    assert create_client(author).post(path, json=body).status_code < 300
