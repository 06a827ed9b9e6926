from datetime import datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from plenum.domain.enums import StepInput, ToleranceKind
from plenum.reports.worksheets import RESERVED_SHEET_NAMES, allocate_sheet_name
from tests.support.factories import build_step, create_template_version
from tests.support.report_files import read_workbook_rows
from tests.support.review import ReviewedProject


def read_rows(reviewed, sheet_name="Air outlet", **body):
    return read_workbook_rows(reviewed.download_report("xlsx", **body))[sheet_name]


def open_workbook(reviewed):
    return load_workbook(BytesIO(reviewed.download_report("xlsx")))


def test_workbook_has_a_sheet_per_template_and_one_of_deficiencies(reviewed, organisation):
    reviewed.add_item("SD-1")
    reviewed.add_item("P-1", version=create_template_version(organisation, name="Pump"))

    assert open_workbook(reviewed).sheetnames == ["Air outlet", "Pump", "Deficiencies"]


def test_every_sheet_has_frozen_headers(reviewed):
    reviewed.add_item("SD-1")

    assert {sheet.freeze_panes for sheet in open_workbook(reviewed)} == {"B2"}


def test_row_holds_the_item_and_its_readings_as_numbers(author, technician):
    reviewed = ReviewedProject.create(author, technician, [build_step(records_initial=True)])
    box = reviewed.add_item("VAV-1", reviewed.add_node(name="AHU-1"), version=None)
    reviewed.save_response(reviewed.add_item("SD-1", box), value_num=430.5, initial_num=310)

    assert read_rows(reviewed)[0] == {
        "Tag": "SD-1",
        "Name": "Diffuser",
        "System": "AHU-1",
        "Parent": "VAV-1",
        "Airflow, design (CFM)": 500,
        "Airflow, initial (CFM)": 310,
        "Airflow, final (CFM)": 430.5,
        "Airflow, % of design": 86.1,
        "Out of tolerance": "Airflow",
    }


def test_absolute_tolerance_gives_a_difference_column(author, technician):
    step = build_step(
        label="Leaving air",
        unit="°F",
        design_fixed=55,
        tolerance_kind=ToleranceKind.ABSOLUTE,
        tolerance_absolute=2,
    )
    reviewed = ReviewedProject.create(author, technician, [step])
    reviewed.save_response(reviewed.add_item("CC-1"), value_num=53.5)

    assert read_rows(reviewed)[0]["Leaving air, difference (°F)"] == -1.5


def test_zero_is_written_as_a_reading(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=0)

    assert read_rows(reviewed)[0]["Airflow (CFM)"] == 0


def test_not_applicable_hides_the_stored_value_and_gives_its_reason(reviewed):
    reviewed.save_response(reviewed.add_item("SD-1"), value_num=9, na=True, na_reason="Blanked")

    row = read_rows(reviewed)[0]

    assert (row["Airflow (CFM)"], row["Airflow, notes"]) == ("N/A", "N/A: Blanked")


def test_sum_row_skips_rows_that_are_not_applicable(reviewed):
    first, second, skipped = reviewed.add_items(3)
    reviewed.save_response(first, value_num=450)
    reviewed.save_response(second, value_num=500)
    reviewed.save_response(skipped, na=True, na_reason="Blanked")

    assert read_rows(reviewed)[3] == {
        "Tag": "Sum",
        "Airflow, design (CFM)": 1000,
        "Airflow (CFM)": 950,
        "Airflow, % of design": 95,
    }


def test_totals_say_how_many_rows_they_cover_while_one_is_empty(reviewed):
    reviewed.save_response(reviewed.add_items(3)[0], value_num=450)

    assert read_rows(reviewed)[-1] == {"Tag": "Rows covered", "Airflow (CFM)": "1 of 3"}


def test_deleted_equipment_is_left_out(reviewed):
    _, deleted = reviewed.add_items(2)
    reviewed.save_response(deleted, value_num=100, deficiency_status="open")
    reviewed.delete_node(deleted)

    rows_by_sheet = read_workbook_rows(reviewed.download_report("xlsx"))

    assert "SD-1" not in {row["Tag"] for rows in rows_by_sheet.values() for row in rows}


@pytest.mark.parametrize("text", ["=1+1", "{=SUM(A1)}", "007", "<r><t>bold</t></r>", "风管 👍"])
def test_text_stays_text(author, technician, text):
    reviewed = ReviewedProject.create(author, technician, [build_step(input=StepInput.TEXT)])
    reviewed.save_response(reviewed.add_item("SD-1"), value_text=text)

    cell = open_workbook(reviewed)["Air outlet"]["E2"]

    assert (cell.value, cell.data_type) == (text, "s")


def test_deficiencies_are_in_the_order_of_their_numbers(reviewed):
    first, second = reviewed.add_items(2)
    reviewed.save_response(second, deficiency_status="corrected", deficiency_description="Kinked")
    reviewed.save_response(first, deficiency_status="open", deficiency_description="Stuck")

    rows = read_rows(reviewed, "Deficiencies")

    assert [(row["No."], row["Status"], row["Description"]) for row in rows] == [
        (1, "Corrected", "Kinked"),
        (2, "Open", "Stuck"),
    ]


def test_times_are_in_the_offset_of_the_request(reviewed):
    outlet = reviewed.add_item("SD-1")
    reviewed.save_response(outlet, deficiency_status="open", entered_at="2026-03-02T02:00:00Z")

    [row] = read_rows(reviewed, "Deficiencies", utc_offset_minutes=-300)

    assert row["Last entered"] == datetime.fromisoformat("2026-03-01T21:00")


@pytest.mark.parametrize(
    ("template_name", "expected_name"),
    [
        ("Supply/return [2026]: 'A'?", "Supply return 2026 A"),
        ("Green-building commissioning checklist", "Green-building commissioning ch"),
        ("deficiencies", "deficiencies (2)"),
        ("***", "Sheet"),
    ],
)
def test_sheet_name_is_one_that_excel_accepts(template_name, expected_name):
    assert allocate_sheet_name(template_name, set(RESERVED_SHEET_NAMES)) == expected_name


def test_long_sheet_names_that_start_alike_stay_distinct():
    used_names = set()

    names = [allocate_sheet_name("x" * 40, used_names) for _ in range(2)]

    assert names == ["x" * 31, "x" * 27 + " (2)"]
