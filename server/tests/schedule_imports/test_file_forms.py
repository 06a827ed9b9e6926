from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from plenum.schedule_imports.sheets import (
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    MAX_UNPACKED_BYTES,
    ScheduleFileError,
)
from tests.support.schedules import build_workbook, encode_lines, encode_workbook, read_vav_schedule

HEADER = "Tag,AHU,Room,Max CFM,GPM"
ROWS = ["VAV-1,AHU-1,Café,1250,2.5", "VAV-2,AHU-1,Lobby,400,"]
CELLS = [HEADER.split(","), ["VAV-1", "AHU-1", "Café", 1250, 2.5], ["VAV-2", "AHU-1", "Lobby", 400]]
EXPECTED_RECORDS = [
    ("VAV-1", "AHU-1", "Café", {"maximum": 1250, "water": Decimal("2.5")}),
    ("VAV-2", "AHU-1", "Lobby", {"maximum": 400}),
]

EQUIVALENT_FILES = {
    "clean": encode_lines(HEADER, *ROWS),
    "bom": encode_lines(HEADER, *ROWS, encoding="utf-8-sig"),
    "windows_1252": encode_lines(HEADER, *ROWS, encoding="cp1252"),
    "utf_16_with_tabs": encode_lines(
        *(line.replace(",", "\t") for line in [HEADER, *ROWS]), encoding="utf-16"
    ),
    "semicolons_and_decimal_commas": encode_lines(
        "Tag;AHU;Room;Max CFM;GPM", "VAV-1;AHU-1;Café;1.250;2,5", "VAV-2;AHU-1;Lobby;400;"
    ),
    "comma_grouping": encode_lines(HEADER, 'VAV-1,AHU-1,Café,"1,250",2.5', ROWS[1]),
    "space_grouping": encode_lines(HEADER, "VAV-1,AHU-1,Café,1\u00a0250,2.5", ROWS[1]),
    "title_rows": encode_lines(
        "VAV schedule", "Project:,Harbor Point,Location:,Quay Street", "", HEADER, *ROWS
    ),
    "empty_rows": encode_lines(HEADER, "", ROWS[0], ",,,,", ROWS[1], ""),
    "totals_row": encode_lines(HEADER, *ROWS, "Total,,,1650,2.5"),
    "subtotal_row": encode_lines(HEADER, ROWS[0], ",AHU-1 subtotal,,1250,2.5", ROWS[1]),
    "unlabelled_totals_row": encode_lines(HEADER, *ROWS, ",,,1650,2.5"),
    "heading_and_note_rows": encode_lines(
        HEADER, "Level 1", *ROWS, "VAV boxes are by the controls contractor."
    ),
    "repeated_header": encode_lines(HEADER, ROWS[0], HEADER, ROWS[1]),
    "upper_case_header": encode_lines(HEADER.upper(), *ROWS),
    "units_in_cells": encode_lines(
        "Tag,AHU,Room,Max,Water flow", "VAV-1,AHU-1,Café,1250 cfm,2.5GPM", ROWS[1]
    ),
    "full_width_characters": encode_lines(
        "Tag,AHU,Room,Max\uff08CFM\uff09,\uff08GPM\uff09",
        "VAV-1,AHU-1,Café,\uff11\uff12\uff15\uff10,\uff12\uff0e\uff15",
        ROWS[1],
    ),
    "units_row": encode_lines("Tag,AHU,Room,Max,Water flow", ",,,ft³/min,gal/min", *ROWS),
    "two_row_header": encode_lines("Tag,AHU,Room,Airflow,Coil", ",,,Max,GPM", *ROWS),
    "not_applicable": encode_lines(HEADER, ROWS[0], ROWS[1] + "N/A"),
    "dash": encode_lines(HEADER, ROWS[0], ROWS[1] + "—"),
    "padding": encode_lines(HEADER, ' VAV-1 , AHU-1, "Café", 1250 , 2.5', ROWS[1]),
    "trailing_delimiters": encode_lines(HEADER, *(row + "," for row in ROWS)),
    "parent_written_once": encode_lines(HEADER, ROWS[0], "VAV-2,,Lobby,400,"),
    "reversed_rows": encode_lines(HEADER, *reversed(ROWS)),
    "workbook": encode_workbook(build_workbook({"VAV": CELLS})),
    "workbook_with_cover_sheet": encode_workbook(
        build_workbook({"Cover": [["Harbor Point"]] * 5, "VAV": CELLS})
    ),
}


def list_records(schedule):
    return [
        (record.tag, record.parent, record.name, record.design_values)
        for record in schedule.records
    ]


@pytest.mark.parametrize("form", EQUIVALENT_FILES)
def test_file_form_gives_the_same_records_as_a_clean_file(form):
    schedule = read_vav_schedule(EQUIVALENT_FILES[form])

    assert (list_records(schedule), schedule.problems) == (EXPECTED_RECORDS, [])


@pytest.mark.parametrize(
    ("name", "encoding"), [("Büro 12 m³", "cp1252"), ("Переговорная", "cp1251")]
)
def test_name_survives_a_windows_encoding(name, encoding):
    content = encode_lines(HEADER, f"VAV-1,AHU-1,{name},400,", encoding=encoding)

    assert read_vav_schedule(content).records[0].name == name


@pytest.mark.parametrize("delimiter", [";", "\t"])
def test_commas_in_names_do_not_become_the_delimiter(delimiter):
    name = "Rooms 101, 102, 103, 104, 105, 106"
    rows = [["Tag", "Room", "Max CFM"], ["VAV-1", name, "400"], ["VAV-2", name, "300"]]

    schedule = read_vav_schedule(encode_lines(*map(delimiter.join, rows)))

    assert list_records(schedule)[0] == ("VAV-1", "", name, {"maximum": 400})


def test_skipped_row_is_listed_with_its_reason():
    [notice] = read_vav_schedule(EQUIVALENT_FILES["totals_row"]).skipped_rows

    assert (notice.row_number, notice.message) == (4, "Totals: “Total”")


def test_item_named_total_is_not_taken_for_a_totals_row():
    schedule = read_vav_schedule(encode_lines(HEADER, "ERW-1,AHU-1,Total energy wheel,900,"))

    assert [record.tag for record in schedule.records] == ["ERW-1"]


def test_chosen_sheet_overrides_detection():
    content = encode_workbook(
        build_workbook({"Level 1": CELLS[:2], "Level 2": [CELLS[0], CELLS[2]]})
    )

    assert list_records(read_vav_schedule(content, sheet="Level 2")) == EXPECTED_RECORDS[1:]


def test_chosen_header_row_overrides_detection():
    content = encode_lines(HEADER, ROWS[0], "Tag,Max", "VAV-9,100")

    assert list_records(read_vav_schedule(content, header_row=3)) == [
        ("VAV-9", "", "", {"maximum": 100})
    ]


def build_oversized_archive():
    stream = BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(MAX_UNPACKED_BYTES + 1))
    return stream.getvalue()


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (b"", "is empty"),
        (b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR\x81\x8d", "isn’t a CSV file"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "older Excel file"),
        (EQUIVALENT_FILES["workbook"][:2000], "can’t be read"),
        (encode_lines(HEADER, 'VAV-1,AHU-1,"Café,1250,', ROWS[1]), "Row 2 has a stray quotation"),
        (b"x" * (MAX_FILE_BYTES + 1), "up to 5 MB"),
        (build_oversized_archive(), "at most 30 MB"),
        (encode_lines(HEADER, *[ROWS[1]] * MAX_ROW_COUNT), "up to 10,000 rows"),
    ],
    ids=["empty", "image", "xls", "truncated", "quote", "bytes", "unpacked_size", "rows"],
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_text):
    with pytest.raises(ScheduleFileError, match=expected_text):
        read_vav_schedule(content)
