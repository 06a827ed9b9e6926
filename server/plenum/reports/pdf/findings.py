"""The deficiency log, and the list of readings that are out of tolerance."""

from plenum.domain.enums import DeficiencyStatus
from plenum.domain.tolerance import describe_tolerance
from plenum.reports.columns import ColumnKind, list_column_kinds
from plenum.reports.pdf import styles
from plenum.reports.pdf.blocks import Block, Cell, Column, build_simple_table, build_text
from plenum.reports.pdf.pagination import Section
from plenum.reports.pdf.reading_cells import PhotoNumbers, build_value_cell, describe_photos
from plenum.reports.pdf.wording import describe_location, format_date
from plenum.reports.snapshot import ItemResponse, ReportItem, ReportSnapshot
from plenum.review.filters import is_flagged
from plenum.review.readings import Reading

DEFICIENCY_COLUMNS = [
    Column("No.", 30),
    Column("Status", 54),
    Column("Item and step", 145),
    Column("Description", 215),
    Column("Last entry", 80),
]
FLAGGED_COLUMNS = [
    Column("Item", 104),
    Column("Step", 120),
    Column("Design", 52, "right"),
    Column("Tolerance", 72, "right"),
    Column("Final", 52, "right"),
    Column("Unit", 48),
    Column("% design or diff.", 78, "right"),
]
STATUS_CELLS: dict[DeficiencyStatus | None, Cell] = {
    DeficiencyStatus.OPEN: Cell("Open", styles.CELL_FLAGGED),
    DeficiencyStatus.CORRECTED: Cell("Corrected", styles.CELL_STRONG._replace(color=styles.GREEN)),
}


def build_findings_section(snapshot: ReportSnapshot, photo_numbers: PhotoNumbers) -> Section:
    title = "Deficiencies"
    return Section(
        title,
        [
            *build_text(title, styles.SECTION_TITLE, space_after=2),
            *build_deficiency_log(snapshot, photo_numbers),
            *build_flagged_list(snapshot),
        ],
    )


def build_deficiency_log(snapshot: ReportSnapshot, photo_numbers: PhotoNumbers) -> list[Block]:
    deficiencies, counts = snapshot.list_deficiencies(), snapshot.counts
    if not deficiencies:
        return build_text("No deficiencies were reported.", styles.BODY_MUTED)
    facts = (
        f"{counts.open_deficiency_count:,} open · {counts.corrected_deficiency_count:,} corrected"
    )
    rows = [build_deficiency_row(snapshot, entry, photo_numbers) for entry in deficiencies]
    return [
        *build_text(facts, styles.BODY_MUTED, space_after=0),
        *build_simple_table("Deficiency log", DEFICIENCY_COLUMNS, rows),
    ]


def build_deficiency_row(
    snapshot: ReportSnapshot, entry: ItemResponse, photo_numbers: PhotoNumbers
) -> list[Cell]:
    item, reading, response = entry
    description = response.deficiency_description
    if response.photo_ids:
        description += f"\nSee {describe_photos(response.photo_ids, photo_numbers)}."
    entry_date = format_date(snapshot.convert_to_local_time(response.entered_at))
    return [
        Cell(str(response.deficiency_number), styles.CELL_STRONG),
        STATUS_CELLS[response.deficiency_status],
        Cell(f"{item.system_title}\n{describe_location(item)}\n{reading.step.label}"),
        Cell(description),
        Cell(f"{response.entered_by_name}\n{entry_date}", styles.CELL_MUTED),
    ]


def build_flagged_list(snapshot: ReportSnapshot) -> list[Block]:
    blocks = []
    for system in snapshot.systems:
        rows = [
            build_flagged_row(item, reading)
            for item in system.items
            for reading in item.readings
            if is_flagged(reading)
        ]
        if rows:
            title = f"Out of tolerance · {system.title}"
            blocks += build_simple_table(title, FLAGGED_COLUMNS, rows)
    return blocks


def build_flagged_row(item: ReportItem, reading: Reading) -> list[Cell]:
    step = reading.step
    return [
        Cell(describe_location(item), styles.CELL_STRONG),
        Cell(step.label),
        build_value_cell(reading, ColumnKind.DESIGN),
        Cell(describe_tolerance(step) or "", styles.CELL_MUTED),
        build_value_cell(reading, ColumnKind.FINAL),
        Cell(step.unit, styles.CELL_MUTED),
        build_value_cell(reading, list_column_kinds(step)[-1]),
    ]
