from uuid import uuid4

import pytest

from tests.support.factories import (
    create_node,
    create_organisation,
    create_project,
    create_template_version,
    create_user,
)
from tests.support.sync import (
    SyncClient,
    build_add_item,
    build_delete_item,
    build_move_item,
    build_patch_item,
    build_response_item,
    build_submit_item,
    find_response,
    get_error_code,
    push_response,
    replace_assignees,
)


@pytest.fixture
def unassigned_device(author, colleague, project, device):
    device.download_bundle(project)
    replace_assignees(author, project, [colleague])
    return device


@pytest.fixture(params=["same_organisation", "other_organisation"])
def other_author(request, author):
    if request.param == "same_organisation":
        return author
    return create_user(create_organisation(), role="author")


@pytest.fixture
def other_version(other_author):
    return create_template_version(other_author.organisation)


@pytest.fixture
def other_node(other_author, other_version):
    other_project = create_project(other_author)
    return create_node(other_project, create_node(other_project), other_version)


def test_unassigned_device_delivers_a_marked_response(unassigned_device, node, step):
    unassigned_device.push_item(build_response_item(node, step, value_num=450))

    assert find_response(node, step).arrived_after_unassignment


def test_unassigned_device_uploads_its_photo(unassigned_device, node, step):
    photo_id = uuid4()
    unassigned_device.push_item(build_response_item(node, step, photo_ids=[photo_id]))

    assert unassigned_device.upload_photo(photo_id).status_code == 200


def test_unassigned_device_cannot_submit(unassigned_device, project):
    assert get_error_code(unassigned_device.push_item(build_submit_item(project))) == "forbidden"


def test_release_ends_the_write_access(unassigned_device, project, node, step):
    unassigned_device.release_download(project)

    result = unassigned_device.push_item(build_response_item(node, step, value_num=450))

    assert get_error_code(result) == "forbidden"


def test_release_is_idempotent(unassigned_device, project):
    responses = [unassigned_device.release_download(project) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]


def test_release_by_another_user_keeps_the_write_access(
    unassigned_device, colleague, project, node, step
):
    other_device = SyncClient(colleague)
    other_device.device_id = unassigned_device.device_id
    other_device.release_download(project)

    result = unassigned_device.push_item(build_response_item(node, step, value_num=450))

    assert result["status"] == "ok"


@pytest.mark.usefixtures("unassigned_device")
def test_device_that_never_downloaded_is_refused(technician, node, step):
    result = SyncClient(technician).push_item(build_response_item(node, step, value_num=450))

    assert get_error_code(result) == "forbidden"


def test_technician_cannot_edit_the_tree(device, project, node):
    results = device.push_items(
        build_add_item(project),
        build_patch_item(node, name="Renamed"),
        build_move_item(node, None),
        build_delete_item(node),
    )

    assert [get_error_code(result) for result in results] == ["forbidden"] * 4


def test_response_cannot_name_a_node_of_another_project(device, project, node, step, other_node):
    item = build_response_item(other_node, step, value_num=450) | {"project_id": project.id}

    assert get_error_code(device.push_item(item)) == "not_found"


def test_response_cannot_name_a_step_of_another_project(device, node, other_node, other_version):
    item = build_response_item(node, other_version.steps[0], value_num=450)

    assert get_error_code(device.push_item(item)) == "not_found"


def test_response_cannot_name_a_photo_of_another_project(
    device, node, step, other_author, other_node, other_version
):
    photo_id = uuid4()
    push_response(other_author, other_node, other_version.steps[0], photo_ids=[photo_id])

    result = device.push_item(build_response_item(node, step, photo_ids=[photo_id]))

    assert get_error_code(result) == "not_found"


def test_tree_edit_cannot_name_a_node_of_another_project(author_device, project, other_node):
    items = [
        build_patch_item(other_node, name="Renamed"),
        build_move_item(other_node, None),
        build_delete_item(other_node),
    ]

    results = author_device.push_items(*[item | {"project_id": project.id} for item in items])

    assert [get_error_code(result) for result in results] == ["not_found"] * 3


def test_add_cannot_replace_a_node_of_another_project(author_device, project, other_node):
    result = author_device.push_item(build_add_item(project) | {"entity_id": other_node.id})

    assert (result["status"], other_node.name) == ("error", "Supply diffuser")


def test_parent_cannot_be_a_node_of_another_project(author_device, project, node, other_node):
    results = author_device.push_items(
        build_add_item(project, other_node.id), build_move_item(node, other_node.id)
    )

    assert [get_error_code(result) for result in results] == ["invalid_parent"] * 2


def test_template_of_another_organisation_cannot_be_attached(author_device, project, system):
    foreign_version = create_template_version(create_organisation())

    result = author_device.push_item(build_add_item(project, system.id, foreign_version))

    assert get_error_code(result) == "not_found"
