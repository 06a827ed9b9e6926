"""The readings of one system, in tables by template."""

from plenum.models import TemplateVersion
from plenum.reports.columns import format_count
from plenum.reports.pdf import styles
from plenum.reports.pdf.blocks import Block, build_text
from plenum.reports.pdf.grid_layout import split_bands
from plenum.reports.pdf.pagination import Section
from plenum.reports.pdf.reading_cells import PhotoNumbers
from plenum.reports.pdf.reading_form import build_reading_form
from plenum.reports.pdf.reading_grid import ReadingGrid
from plenum.reports.snapshot import ReportItem, ReportSystem, group_by_version


def build_system_section(system: ReportSystem, photo_numbers: PhotoNumbers) -> Section:
    counts = system.counts
    facts = [format_count(counts.item_count, "item")]
    if counts.passed_count or counts.flagged_count:
        facts.append(f"{format_count(counts.passed_count, 'reading')} within tolerance")
        facts.append(f"{counts.flagged_count:,} out of tolerance")
    blocks = [
        *build_text(system.title, styles.SECTION_TITLE, space_after=2),
        *build_text(" · ".join(facts), styles.BODY_MUTED, space_after=0),
    ]
    for version, items in group_by_version(system.items).items():
        blocks += build_template_tables(version, items, photo_numbers)
    return Section(system.title, blocks)


def build_template_tables(
    version: TemplateVersion, items: list[ReportItem], photo_numbers: PhotoNumbers
) -> list[Block]:
    """Print a grid, or a form for each item if that takes no more tables."""
    bands = split_bands(version, items)
    if len(items) <= len(bands):
        return [
            block for item in items for block in build_reading_form(item, version, photo_numbers)
        ]
    blocks = []
    for number, band in enumerate(bands, start=1):
        part = f", part {number} of {len(bands)}" if len(bands) > 1 else ""
        grid = ReadingGrid(items, band, photo_numbers)
        blocks += grid.build_blocks(version.template_name + part)
    return blocks
