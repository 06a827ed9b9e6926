import pytest

from plenum.domain.enums import Role
from tests.support.clients import create_client
from tests.support.factories import (
    create_node,
    create_organisation,
    create_template_version,
    create_user,
)
from tests.support.sync import push_response


def get_design_value(importer, tag):
    [node] = [entry.node for entry in importer.list_entries() if entry.node.tag == tag]
    return node.design_values.get(str(importer.version.steps[0].step_key))


def list_problems(preview):
    return [(problem["row_number"], problem["message"]) for problem in preview["problems"]]


def test_preview_writes_nothing(importer):
    preview = importer.preview_rows("AHU-1,VAV-1,400")

    assert (preview["counts"]["added_count"], importer.list_outline()) == (1, [])


def test_preview_totals_the_design_values_under_each_parent(importer):
    groups = importer.preview_rows("AHU-1,VAV-1,400", "AHU-2,VAV-3,50", "AHU-1,VAV-2,300")["groups"]

    assert [(group["parent_label"], *group["totals"].values()) for group in groups] == [
        ("AHU-1", 700),
        ("AHU-2", 50),
    ]


def test_unknown_parent_becomes_a_system_that_holds_equipment_with_the_template(importer, version):
    importer.import_rows("AHU-1,VAV-1,400")

    system, box = (entry.node for entry in importer.list_entries())
    assert (system.kind, system.template_id) == ("system", None)
    assert (box.kind, box.template_id, get_design_value(importer, "VAV-1")) == (
        "equipment",
        version.template_id,
        400,
    )


def test_tags_sort_naturally(importer):
    importer.import_rows("AHU-10,1.1,5", "AHU-2,1.1.10,5", "AHU-2,1.1.9,5")

    assert importer.list_outline() == ["AHU-2", " 1.1.9", " 1.1.10", "AHU-10", " 1.1"]


def test_parent_may_be_defined_by_a_later_row(importer):
    importer.import_rows("VAV-1,SD-1,100", "ZONE-1,VAV-1,400")

    assert importer.list_outline() == ["ZONE-1", " VAV-1", "  SD-1"]


def test_points_go_under_existing_equipment_matched_in_any_letter_case(importer):
    importer.import_rows("AHU-1,VAV-1,400")

    importer.import_rows("vav-1,SD-1,100", kind="point")

    assert [(entry.depth, entry.node.kind) for entry in importer.list_entries()][-1] == (3, "point")


def test_untagged_system_is_matched_by_name(importer, project):
    create_node(project, name="AHU-1")

    assert importer.preview_rows("AHU-1,VAV-1,400")["counts"]["new_system_count"] == 0


def test_deleted_node_is_not_matched(importer, project):
    create_node(project, tag="AHU-1", deleted=True)

    assert importer.preview_rows("AHU-1,VAV-1,400")["counts"]["new_system_count"] == 1


def test_default_parent_holds_rows_that_name_none(importer):
    importer.import_rows(",EF-1,400", default_parent="Exhaust")

    assert importer.list_outline() == ["Exhaust", " EF-1"]


@pytest.mark.parametrize(
    "rows",
    [["AHU-1,SD-1,100", "AHU-2,SD-1,200"], ["AHU-1,AHU-1,5000", "AHU-1,VAV-1,400"]],
    ids=["same_tag_under_two_parents", "air_handler_shares_the_system_tag"],
)
def test_repeated_import_changes_nothing(importer, rows):
    importer.import_rows(*rows)

    counts = importer.import_rows(*rows).json

    assert counts == {
        "added_count": 0,
        "changed_count": 0,
        "unchanged_count": 2,
        "new_system_count": 0,
    }


def test_reimport_matches_rows_under_both_a_system_and_its_air_handler(importer, project):
    system = create_node(project, tag="AHU-1")
    air_handler = create_node(project, system, tag="AHU-1")
    create_node(project, air_handler, tag="VAV-1")
    create_node(project, system, tag="VAV-2", sort=1)

    importer.import_rows("AHU-1,AHU-1,5000", "AHU-1,VAV-1,400", "AHU-1,VAV-2,300")

    assert importer.list_outline() == ["AHU-1", " AHU-1", "  VAV-1", " VAV-2"]


def test_reimport_previews_the_old_and_new_value(importer):
    importer.import_rows("AHU-1,VAV-1,400")

    [item] = importer.preview_rows("AHU-1,VAV-1,450")["groups"][0]["items"]

    [change] = item["design_values"]
    assert (item["action"], change["previous_value"], change["value"]) == ("change", 400, 450)


def test_reimport_keeps_the_value_of_a_blank_cell(importer):
    importer.import_rows("AHU-1,VAV-1,400")

    importer.import_rows("AHU-1,VAV-1,n/a")

    assert get_design_value(importer, "VAV-1") == 400


def test_reimport_leaves_responses_unchanged(importer, author, version):
    importer.import_rows("AHU-1,VAV-1,400")
    response = push_response(
        author, importer.list_entries()[1].node, version.steps[0], value_num=390
    )

    importer.import_rows("AHU-1,VAV-1,450")

    assert (get_design_value(importer, "VAV-1"), response.value_num, response.server_rev) == (
        450,
        390,
        1,
    )


def test_reimport_inserts_a_new_tag_in_natural_order(importer):
    importer.import_rows("AHU-1,VAV-1,5", "AHU-1,VAV-10,5")

    importer.import_rows("AHU-1,VAV-2,5")

    assert importer.list_outline() == ["AHU-1", " VAV-1", " VAV-2", " VAV-10"]


def test_reimport_keeps_an_order_that_the_author_chose(importer, project):
    system = create_node(project, tag="AHU-1")
    create_node(project, system, tag="VAV-9", sort=0)
    create_node(project, system, tag="VAV-1", sort=1)

    importer.import_rows("AHU-1,VAV-2,5")

    assert importer.list_outline() == ["AHU-1", " VAV-9", " VAV-1", " VAV-2"]


@pytest.mark.parametrize(
    ("rows", "options", "expected_row_number", "expected_text"),
    [
        (["AHU-1,VAV-1,5", "AHU-1,vav-1,6"], {}, 3, "also in row 2"),
        (["B,A,5", "A,B,5"], {}, 2, "lead in a circle"),
        (["AHU-1,V1,5", "AHU-2,V1,5", "V1,SD-1,5"], {}, 4, "the parent is unclear"),
        (["VAV-7,SD-1,5"], {"kind": "point"}, 2, "no equipment tagged “VAV-7”"),
        ([f"N{index},N{index + 1},5" for index in range(10)], {}, 11, "10 levels deep"),
        ([f"AHU-1,V{index},5" for index in range(5000)], {}, None, "would bring it to 5,001"),
    ],
    ids=["duplicate", "cycle", "ambiguous_parent", "point_without_parent", "depth", "node_count"],
)
def test_row_that_cannot_be_placed_is_reported(
    importer, rows, options, expected_row_number, expected_text
):
    row_number, message = list_problems(importer.preview_rows(*rows, **options))[0]

    assert row_number == expected_row_number
    assert expected_text in message


def test_import_does_not_replace_another_template(importer, organisation, project):
    create_node(
        project,
        create_node(project, tag="AHU-1"),
        create_template_version(organisation),
        tag="VAV-1",
    )

    [(_, message)] = list_problems(importer.preview_rows("AHU-1,VAV-1,400"))

    assert "has another template" in message


def test_one_invalid_row_prevents_the_whole_import(importer):
    response = importer.import_rows("AHU-1,VAV-1,400", "AHU-1,VAV-2,lots")

    assert (response.status_code, importer.list_outline()) == (422, [])


def test_import_is_refused_when_the_tree_changed_after_the_preview(importer, project):
    rows = ["AHU-1,VAV-1,400"]
    plan_digest = importer.preview_rows(*rows)["plan_digest"]
    create_node(project, tag="AHU-1")

    response = importer.post_form("schedule-imports", rows, {}, plan_digest=plan_digest)

    assert response.json["error"]["code"] == "project_changed"


def test_archived_template_is_refused(importer, version):
    version.template.archived = True

    assert importer.preview_rows("AHU-1,VAV-1,400")["error"]["code"] == "template_archived"


def test_complete_project_is_refused(importer, project):
    project.status = "complete"

    assert importer.preview_rows("AHU-1,VAV-1,400")["error"]["code"] == "project_complete"


@pytest.mark.parametrize("resource", ["schedule-previews", "schedule-imports"])
def test_technician_is_refused(importer, technician, resource):
    importer.client = create_client(technician)

    assert importer.post_form(resource, [], {}, plan_digest="").status_code == 403


def test_project_of_another_organisation_is_not_found(importer):
    importer.client = create_client(create_user(create_organisation(), role=Role.AUTHOR))

    assert importer.post_form("schedule-previews", [], {}).status_code == 404


def test_malformed_options_are_refused(importer):
    assert (
        importer.preview_rows("AHU-1,VAV-1,400", kind="system")["error"]["code"]
        == "invalid_request"
    )
