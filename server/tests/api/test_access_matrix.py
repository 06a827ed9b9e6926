"""Every route, called by each kind of user. tests/sync/test_push_access.py covers foreign ids."""

import pytest

from plenum.extensions import db
from plenum.models import Assignment
from tests.support.clients import create_client
from tests.support.factories import create_organisation, create_user, save_row
from tests.support.sample_records import SampleRecords
from tests.support.sample_requests import ROUTE_SAMPLES, Access, find_error_code, send_request
from tests.support.sign_in import create_anonymous_client

pytestmark = pytest.mark.usefixtures("session")


OK, UNKNOWN, FORBIDDEN, HIDDEN = None, "unauthenticated", "forbidden", "not_found"
# fmt: off
EXPECTED_CODES = {
    #                           author  assigned   unassigned deactivated foreign  no token
    Access.ANYONE:              [OK,    OK,        OK,        OK,         OK,      OK],
    Access.ANY_USER:            [OK,    OK,        OK,        UNKNOWN,    OK,      UNKNOWN],
    Access.ANY_AUTHOR:          [OK,    FORBIDDEN, FORBIDDEN, UNKNOWN,    OK,      UNKNOWN],
    Access.ORGANISATION_USER:   [OK,    OK,        OK,        UNKNOWN,    HIDDEN,  UNKNOWN],
    Access.ORGANISATION_AUTHOR: [OK,    FORBIDDEN, FORBIDDEN, UNKNOWN,    HIDDEN,  UNKNOWN],
    Access.PROJECT_MEMBER:      [OK,    OK,        FORBIDDEN, UNKNOWN,    HIDDEN,  UNKNOWN],
}
# fmt: on


def create_deactivated_client(records):
    user = create_user(records.organisation)
    save_row(Assignment(project_id=records.project_id, user_id=user.id))
    client = create_client(user)
    user.active = False
    db.session.commit()
    return client


CLIENT_FACTORIES = {
    "author": lambda records: create_client(records.author),
    "assigned": lambda records: create_client(records.technician),
    "unassigned": lambda records: create_client(create_user(records.organisation)),
    "deactivated": create_deactivated_client,
    "foreign_author": lambda _: create_client(create_user(create_organisation(), role="author")),
    "no_token": lambda _: create_anonymous_client(),
}


CALLERS = list(CLIENT_FACTORIES)


def call_route(route, caller):
    sample = ROUTE_SAMPLES[route]
    records = SampleRecords(sample.project_status)
    client = CLIENT_FACTORIES[caller](records)
    return records, send_request(client, route, records, sample.create_input(records))


def test_every_route_has_an_access_rule(app):
    routes = {
        f"{method} {rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == set(ROUTE_SAMPLES)


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route", ROUTE_SAMPLES)
def test_route_follows_its_access_rule(route, caller):
    _, response = call_route(route, caller)

    expected_codes = EXPECTED_CODES[ROUTE_SAMPLES[route].access]
    assert find_error_code(response) == expected_codes[CALLERS.index(caller)]


@pytest.mark.parametrize("route", ["GET /projects", "GET /team", "GET /templates"])
def test_list_names_no_record_of_another_organisation(route):
    records, response = call_route(route, "foreign_author")

    record_ids = [records.project_id, records.member_id, records.template_id]
    assert [record_id for record_id in record_ids if str(record_id) in response.text] == []
