from datetime import date
from decimal import Decimal

import pytest

from plenum.schedule_imports.mapping import DesignTarget
from plenum.schedule_imports.records import read_schedule
from plenum.schedule_imports.schemas import ScheduleOptions
from plenum.schedule_imports.tables import read_table
from tests.support.schedules import (
    build_workbook,
    encode_lines,
    encode_workbook,
    list_problems,
    read_vav_schedule,
)


def read_maximum(text, **options):
    return read_vav_schedule(encode_lines("Tag;Max CFM", f"VAV-1;{text}"), **options)


def read_workbook_cell(value, number_format="General"):
    workbook = build_workbook({"VAV": [["Tag", "Max"], ["VAV-1", value], ["VAV-2", 300]]})
    workbook["VAV"]["B2"].number_format = number_format
    return read_vav_schedule(encode_workbook(workbook))


@pytest.mark.parametrize(
    ("text", "expected_value"),
    [
        ("0", "0"),
        ("0,125", "0.125"),
        (".5", "0.5"),
        ("1.250,5", "1250.5"),
        ("1,250.5", "1250.5"),
        ("1'250", "1250"),
        ("1.2E+3", "1200"),
    ],
)
def test_number_with_one_reading_is_accepted(text, expected_value):
    assert read_maximum(text).records[0].design_values == {"maximum": Decimal(expected_value)}


@pytest.mark.parametrize("text", ["1,200", "1.200"])
def test_ambiguous_number_names_the_cell_and_both_readings(text):
    message = f"“{text}” could mean 1200 or 1.2. Choose the file’s decimal separator."

    assert list_problems(read_maximum(text)) == [("B2", message)]


@pytest.mark.parametrize(("separator", "expected_value"), [("point", "1200"), ("comma", "1.2")])
def test_chosen_separator_resolves_an_ambiguous_number(separator, expected_value):
    [record] = read_maximum("1,200", decimal_separator=separator).records

    assert record.design_values == {"maximum": Decimal(expected_value)}


def test_number_stays_ambiguous_when_the_file_uses_both_separators():
    content = encode_lines("Tag,Max CFM", "V1,1.5", 'V2,"2,5"', 'V3,"1,200"')

    assert [address for address, _ in list_problems(read_vav_schedule(content))] == ["B4"]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("see note 3", "isn’t a number"),
        ("400-500", "isn’t a number"),
        ("400 500 / 600", "isn’t a number"),
        ("#REF!", "isn’t a number"),
        ("-400", "is negative"),
        ("1E+20", "more than 15 digits"),
        ("190 l/s", "is in L/s, but Maximum airflow is in CFM"),
    ],
)
def test_invalid_cell_is_named_with_its_reason(text, expected_text):
    [(address, message)] = list_problems(read_maximum(text))

    assert address == "B2"
    assert expected_text in message


@pytest.mark.parametrize(
    "heading",
    [
        "Max airflow (L/s)",
        "Max m3/h",
        "max_airflow_lps",
        "Max airflow [m³/min]",
        "Max airflow (dm³/s)",
        "Max airflow (CFM/ft²)",
        "Max airflow (kCFM)",
    ],
)
def test_other_unit_in_the_heading_is_reported_once_for_the_column(heading):
    schedule = read_vav_schedule(encode_lines(f"Tag,{heading}", "VAV-1,190", "VAV-2,210"))

    assert [address for address, _ in list_problems(schedule)] == ["B"]


@pytest.mark.parametrize(
    ("heading_unit", "step_unit", "expected_addresses"),
    [("ft", "ft w.g.", []), ("IN.", "in. w.g.", []), ("ft", "psi", ["B"]), ("in", "Pa", ["B"])],
)
def test_length_in_a_heading_passes_only_as_that_length_of_water_gauge(
    heading_unit, step_unit, expected_addresses
):
    table = read_table(encode_lines(f"Tag,Head ({heading_unit})", "P-1,45"), None, None)
    targets = [DesignTarget("head", "Head", step_unit, allows_negative=True)]

    schedule = read_schedule(table, targets, ScheduleOptions())

    assert [address for address, _ in list_problems(schedule)] == expected_addresses


def test_numbers_on_two_lines_of_a_cell_are_not_read_as_one():
    [(_, message)] = list_problems(read_workbook_cell("400\n200"))

    assert "isn’t a number" in message


def test_unit_on_a_second_line_of_a_cell_is_accepted():
    assert read_workbook_cell("400\nCFM").records[0].design_values == {"maximum": 400}


@pytest.mark.parametrize(
    ("value", "number_format", "expected_tag"),
    [(1.1, "0.00", "1.10"), (7, "000", "007"), (1.1, "00.00", "01.10"), (1.25, "0.0", "1.25")],
)
def test_numeric_tag_keeps_the_zeros_that_its_cell_displays(value, number_format, expected_tag):
    workbook = build_workbook({"VAV": [["Tag", "Max CFM"], [value, 400]]})
    workbook["VAV"]["A2"].number_format = number_format

    assert read_vav_schedule(encode_workbook(workbook)).records[0].tag == expected_tag


@pytest.mark.parametrize("text", ["#N/A", "#REF!"])
def test_formula_error_is_refused_as_a_parent(text):
    content = encode_lines("Tag,AHU,Max CFM", f"VAV-1,{text},400")

    assert [address for address, _ in list_problems(read_vav_schedule(content))] == ["B2"]


def test_unit_column_is_checked_in_each_row():
    content = encode_lines(
        "Tag,Max,Min,Units", "VAV-1,400,100,FT3-PER-MIN", "VAV-2,190,50,L-PER-SEC"
    )

    assert [address for address, _ in list_problems(read_vav_schedule(content))] == ["D3"]


def test_unit_in_a_workbook_number_format_is_checked():
    [(_, message)] = list_problems(read_workbook_cell(190, '0" L/s"'))

    assert "is in L/s" in message


def test_workbook_number_is_never_ambiguous():
    assert read_workbook_cell(1.234).records[0].design_values == {"maximum": Decimal("1.234")}


def test_formula_result_is_rounded_to_six_decimals():
    assert read_workbook_cell(1000 / 3).records[0].design_values == {
        "maximum": Decimal("333.333333")
    }


def test_tag_that_excel_turned_into_a_date_is_refused():
    content = encode_workbook(
        build_workbook({"VAV": [["Tag", "Max CFM"], [date(2026, 1, 2), 400]]})
    )

    [(address, message)] = list_problems(read_vav_schedule(content))

    assert (address, "holds the date" in message) == ("A2", True)


def test_unquoted_grouped_number_is_refused_because_it_shifts_cells():
    content = encode_lines("Tag,Max CFM,Min CFM", "VAV-1,1,200,300", "VAV-2,400,100")

    assert [address for address, _ in list_problems(read_vav_schedule(content))] == ["D2"]


def test_row_with_values_and_no_tag_is_refused():
    content = encode_lines("Tag,Room,Max CFM", ",Lobby,400", "VAV-2,Café,300")

    assert list_problems(read_vav_schedule(content)) == [("A2", "This row has no tag.")]
