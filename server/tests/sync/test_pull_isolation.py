"""Pulls that overlap with write transactions on other database connections."""

from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from plenum.extensions import db
from plenum.sync import pull
from plenum.sync.push import push_items
from plenum.sync.push_schemas import PushRequest
from tests.support.factories import create_node
from tests.support.sync import SyncClient, build_patch_item, build_response_item


def call_in_app_context(app, function, *arguments):
    """Give function its own session, and so its own connection."""
    with app.app_context():
        return function(*arguments)


def list_values(*pages):
    return sorted(response["value_num"] for page in pages for response in page["responses"])


def test_scenario_22_transaction_that_began_before_a_pulled_one_is_delivered(
    app, session, technician, colleague, device, project, system, version, node, step
):
    other_node = create_node(project, system, version)
    fast_device = SyncClient(colleague)
    cursor = device.download_bundle(project)["cursor"]
    slow_push = PushRequest(
        device_id=device.device_id, items=[build_response_item(node, step, value_num=400)]
    )
    fast_item = build_response_item(other_node, step, value_num=480)

    session.execute(text("SELECT now()"))
    call_in_app_context(app, fast_device.push_item, fast_item)
    with app.app_context():
        first_page = device.pull_page(project, cursor)
    push_items(technician, slow_push)
    session.commit()

    assert list_values(device.pull_page(project, first_page["cursor"])) == [400]


def test_scenario_22_later_write_cannot_overtake_an_uncommitted_one(
    app, session, technician, colleague, device, project, system, version, node, step
):
    other_node = create_node(project, system, version)
    fast_device = SyncClient(colleague)
    cursor = device.download_bundle(project)["cursor"]
    slow_item = build_response_item(node, step, value_num=400)
    fast_item = build_response_item(other_node, step, value_num=480)

    push_items(technician, PushRequest(device_id=device.device_id, items=[slow_item]))
    with ThreadPoolExecutor(1) as executor:
        fast_push = executor.submit(call_in_app_context, app, fast_device.push_item, fast_item)
        while not fast_push.done() and not is_blocking_another_connection():
            continue
        first_page = call_in_app_context(app, device.pull_page, project, cursor)
        session.commit()
    second_page = device.pull_page(project, first_page["cursor"])

    assert list_values(first_page, second_page) == [400, 480]


def is_blocking_another_connection():
    query = (
        "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
    )
    return db.session.scalar(text(query))


def test_page_is_read_from_one_snapshot(app, monkeypatch, author_device, device, project, node):
    rename_item = build_patch_item(node, name="Renamed")
    serialise_page_records = pull.serialise_page_records

    def rename_then_serialise(*arguments):
        with ThreadPoolExecutor(1) as executor:
            executor.submit(call_in_app_context, app, author_device.push_item, rename_item).result()
        return serialise_page_records(*arguments)

    monkeypatch.setattr(pull, "serialise_page_records", rename_then_serialise)

    names = [record["name"] for record in device.download_bundle(project)["nodes"]]

    assert (names, node.name) == (["AHU-1 supply air", "Supply diffuser"], "Renamed")
