import json
from collections.abc import Sequence
from pathlib import Path
from typing import Any

import click

from plenum.plan_templates.starters import STARTERS_BY_SLUG
from plenum.schedule_imports.cell_numbers import DecimalSeparator, parse_cell_number
from plenum.schedule_imports.design_cells import applies_to_quantity
from plenum.schedule_imports.headings import parse_measure
from plenum.schedule_imports.mapping import (
    DesignTarget,
    get_sample_cells,
    is_number_column,
    list_design_targets,
    list_unit_columns,
    propose_mapping,
)
from plenum.schedule_imports.records import Schedule, read_schedule
from plenum.schedule_imports.schemas import ColumnMapping, ScheduleOptions
from plenum.schedule_imports.sheets import MAX_FILE_BYTES, ScheduleFileError
from plenum.schedule_imports.tables import Column, Table, read_table
from plenum.schedule_imports.units import get_standard_spelling


@click.command("preview-schedule")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--sheet", help="Name of the worksheet. Default: detected.")
@click.option("--header-row", type=click.IntRange(min=1), help="Default: detected.")
@click.option(
    "--template",
    type=click.Choice(list(STARTERS_BY_SLUG)),
    help="Map to the design values of this starter template. Default: read each number column.",
)
@click.option("--decimal-separator", type=click.Choice(DecimalSeparator, case_sensitive=False))
def preview_schedule_command(
    file: Path,
    sheet: str | None,
    header_row: int | None,
    template: str | None,
    decimal_separator: DecimalSeparator | None,
) -> None:
    """Print as JSON what a schedule import would read from FILE.

    The exit status is 1 if the file is unreadable or has problems.
    """
    with file.open("rb") as stream:
        content = stream.read(MAX_FILE_BYTES + 1)
    try:
        table = read_table(content, sheet, header_row)
    except ScheduleFileError as error:
        raise click.ClickException(str(error)) from error
    if template:
        targets = list_design_targets(STARTERS_BY_SLUG[template].steps)
        mapping = propose_mapping(table, targets)
    else:
        targets, mapping = map_number_columns(table)
    options = ScheduleOptions(mapping=mapping, decimal_separator=decimal_separator)
    schedule = read_schedule(table, targets, options)
    output = describe_schedule(table, targets, schedule)
    click.echo(json.dumps(output, ensure_ascii=False, indent=2, default=float))
    if schedule.problems:
        problem = schedule.problems[0]
        address = f"{problem.column_letter or ''}{problem.row_number or ''}"
        raise click.ClickException(f"{address}: {problem.message}".removeprefix(": "))


def map_number_columns(table: Table) -> tuple[list[DesignTarget], ColumnMapping]:
    """Treat each number column as a step, in the unit that the column states."""
    mapping = propose_mapping(table, [])
    identity_columns = {mapping.tag_column, mapping.name_column, mapping.parent_column}
    headings = [column.heading for column in table.columns]
    targets = []
    for column in table.columns:
        if (
            column.heading
            and column.index not in identity_columns
            and is_number_column(table, column)
        ):
            is_unique = headings.count(column.heading) == 1
            label = column.heading if is_unique else f"{column.heading} ({column.letter})"
            targets.append(
                DesignTarget(label, label, find_stated_unit(table, column), allows_negative=True)
            )
            mapping.design_columns[label] = column.index
    return targets, mapping


def find_stated_unit(table: Table, column: Column) -> str:
    measure = parse_measure(column.heading)
    numbers = filter(None, map(parse_cell_number, get_sample_cells(table, column)))
    row_units = [
        cell.text
        for unit_column in list_unit_columns(table)
        for cell in get_sample_cells(table, unit_column)
        if applies_to_quantity(unit_column, cell.text, measure.quantity)
    ]
    units = [measure.unit, *(number.unit for number in numbers), *row_units]
    return get_standard_spelling(next(filter(None, units), ""))


def describe_schedule(
    table: Table, targets: Sequence[DesignTarget], schedule: Schedule
) -> dict[str, Any]:
    mapping = schedule.mapping
    labels = {target.key: target.label for target in targets}

    def get_heading(index: int | None) -> str | None:
        return None if index is None else table.get_column(index).heading

    return {
        "sheet": table.sheet.name or None,
        "header_row": table.header.number,
        "header": [column.heading for column in table.columns],
        "mapping": {
            "tag": get_heading(mapping.tag_column),
            "name": get_heading(mapping.name_column),
            "parent": get_heading(mapping.parent_column),
            "design_values": {
                labels[key]: get_heading(index) for key, index in mapping.design_columns.items()
            },
        },
        "rows": [
            {
                "tag": record.tag,
                "name": record.name,
                "parent": record.parent,
                "design_values": {
                    labels[key]: value for key, value in record.design_values.items()
                },
            }
            for record in schedule.records
        ],
        "skipped_rows": [notice.model_dump() for notice in schedule.skipped_rows],
        "problems": [notice.model_dump() for notice in schedule.problems],
    }
