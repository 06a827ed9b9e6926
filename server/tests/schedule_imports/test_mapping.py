import json
from pathlib import Path

import pytest

from tests.support.schedules import encode_lines, read_vav_schedule

FIXTURE_PATH = Path(__file__).parent / "fixtures" / "vav_schedule.csv"


def propose_mapping(*lines):
    return read_vav_schedule(encode_lines(*lines)).mapping


@pytest.mark.parametrize(
    ("header", "expected_columns"),
    [
        ("System,Mark,Description", (1, 0, 2)),
        ("AHU No.,VAV No.,Area served", (1, 0, 2)),
        ("vav,outlet,room", (1, 0, 2)),
        ("AHU,Regler,Zone", (1, 0, 2)),
        ("Parent tag,Equipment ID,Name", (1, 0, 2)),
    ],
)
def test_tag_parent_and_name_are_found_under_usual_headings(header, expected_columns):
    mapping = propose_mapping(header, "P-1,T-1,Lobby", "P-1,T-2,Lobby")

    assert (mapping.tag_column, mapping.parent_column, mapping.name_column) == expected_columns


@pytest.mark.parametrize(
    ("headings", "expected_columns"),
    [
        ("Min CFM,Max CFM", {"minimum": 2, "maximum": 3}),
        ("ahu_max_airflow,vav_max_airflow", {"maximum": 3}),
        ("Max (L/s),Max (CFM)", {"maximum": 3}),
        ("Actual max CFM,Design max CFM", {"maximum": 3}),
        ("Heating CFM,gpm", {"reheat": 2, "water": 3}),
        ("Max pressure (in. w.g.),Floor", {}),
    ],
)
def test_design_columns_are_matched_by_words_and_unit(headings, expected_columns):
    assert (
        propose_mapping(f"AHU,VAV,{headings}", "A1,V1,400,200").design_columns == expected_columns
    )


def test_yes_no_column_is_not_proposed_as_a_design_value():
    assert propose_mapping("Tag,Reheat", "V1,1", "V2,0").design_columns == {}


def test_command_prints_the_header_mapping_and_rows(app):
    arguments = ["preview-schedule", str(FIXTURE_PATH), "--template", "vav_box"]

    output = json.loads(app.test_cli_runner().invoke(args=arguments).stdout)

    assert output["header"][:2] == ["Tag", "Served by"]
    assert output["mapping"]["design_values"]["Maximum airflow"] == "Max airflow (CFM)"
    assert [row["tag"] for row in output["rows"]][:3] == ["VAV-1.2", "VAV-1.9", "VAV-1.10"]


def test_command_reads_each_number_column_without_a_template(app):
    output = json.loads(
        app.test_cli_runner().invoke(args=["preview-schedule", str(FIXTURE_PATH)]).stdout
    )

    assert list(output["rows"][0]["design_values"].values()) == [640, 200, 1.4, 57.5]


def test_command_fails_with_the_cause_when_the_header_row_is_empty(app):
    result = app.test_cli_runner().invoke(
        args=["preview-schedule", str(FIXTURE_PATH), "--header-row", "40"]
    )

    assert (result.exit_code, "Row 40 is empty" in result.stderr) == (1, True)
