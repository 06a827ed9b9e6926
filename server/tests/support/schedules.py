"""Builds schedule files and reads them as the import does."""

from io import BytesIO

from openpyxl import Workbook

from plenum.schedule_imports.mapping import DesignTarget
from plenum.schedule_imports.records import read_schedule
from plenum.schedule_imports.schemas import ScheduleOptions
from plenum.schedule_imports.tables import read_table

VAV_TARGETS = [
    DesignTarget("maximum", "Maximum airflow", "CFM", allows_negative=False),
    DesignTarget("minimum", "Minimum airflow", "CFM", allows_negative=False),
    DesignTarget("reheat", "Reheat airflow", "CFM", allows_negative=False),
    DesignTarget("water", "Reheat water flow", "GPM", allows_negative=False),
]


def encode_lines(*lines, encoding="utf-8"):
    return "\r\n".join(lines).encode(encoding)


def build_workbook(rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook


def encode_workbook(workbook):
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def read_vav_schedule(content, **options):
    options = ScheduleOptions(**options)
    return read_schedule(
        read_table(content, options.sheet, options.header_row), VAV_TARGETS, options
    )


def list_problems(schedule):
    """Return (address, message) pairs, such as ("B2", "...")."""
    return [
        (f"{problem.column_letter or ''}{problem.row_number or ''}", problem.message)
        for problem in schedule.problems
    ]
