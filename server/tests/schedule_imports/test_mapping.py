import pytest

from tests.support.schedules import encode_lines, read_vav_schedule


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
