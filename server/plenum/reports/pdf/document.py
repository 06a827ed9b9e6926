"""Assembles the PDF report: lays out every section, then draws the pages."""

from collections.abc import Callable, Iterator
from io import BytesIO

from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas

from plenum.reports.columns import list_remarks
from plenum.reports.pdf import styles
from plenum.reports.pdf.closing import build_closing_section
from plenum.reports.pdf.cover import draw_cover, draw_draft_label
from plenum.reports.pdf.findings import build_findings_section
from plenum.reports.pdf.pagination import Page, Section, paginate_section
from plenum.reports.pdf.painter import PagePainter
from plenum.reports.pdf.photos import build_photo_section, number_photos
from plenum.reports.pdf.styles import CONTENT_WIDTH, MARGIN, PAGE_HEIGHT, PAGE_WIDTH
from plenum.reports.pdf.summary import ContentsEntry, build_summary_section
from plenum.reports.pdf.systems import build_system_section
from plenum.reports.pdf.typography import (
    REGULAR,
    REPLACEMENT_CHARACTER,
    load_font,
    normalise_text,
    truncate_text,
)
from plenum.reports.pdf.wording import REPORT_TITLES, format_date
from plenum.reports.snapshot import ReportSnapshot, group_by_version
from plenum.review.schemas import ReviewCounts

# The default ASCII85 encoding makes every page and photo a quarter larger.
rl_config.useA85 = 0

# The share of the progress that layout takes; drawing takes the rest.
LAYOUT_PROGRESS = 0.35
SUMMARY_PAGE_NUMBER = 2
HEADER_TOP = 34
FOOTER_TOP = PAGE_HEIGHT - 40
HEADER_TITLE = styles.CELL_STRONG._replace(color=styles.NAVY)


def build_pdf(snapshot: ReportSnapshot, report_progress: Callable[[float], None]) -> bytes:
    pages = lay_out_pages(snapshot, report_progress)
    output = BytesIO()
    canvas = Canvas(
        output, (PAGE_WIDTH, PAGE_HEIGHT), initialFontName=load_font(REGULAR).fontName, lang="en"
    )
    canvas.setTitle(f"{snapshot.project.name}: {REPORT_TITLES[snapshot.project.work_type]}")
    canvas.setAuthor(snapshot.organisation_name)
    canvas.setSubject(snapshot.project.site)
    canvas.setCreator("Plenum")
    painter = PagePainter(canvas)
    draw_cover(painter, snapshot)
    painter.finish_page()
    page_count = len(pages) + 1
    for page_number, page in enumerate(pages, start=SUMMARY_PAGE_NUMBER):
        draw_page(PagePainter(canvas), snapshot, page, page_number, page_count)
        report_progress(LAYOUT_PROGRESS + (1 - LAYOUT_PROGRESS) * page_number / page_count)
    canvas.save()
    return output.getvalue()


def build_body_sections(snapshot: ReportSnapshot) -> Iterator[tuple[Section, ReviewCounts | None]]:
    photo_numbers = number_photos(snapshot)
    yield build_findings_section(snapshot, photo_numbers), None
    for system in snapshot.systems:
        yield build_system_section(system, photo_numbers), system.counts
    if photo_numbers:
        yield build_photo_section(snapshot), None
    yield build_closing_section(snapshot), None


def lay_out_pages(snapshot: ReportSnapshot, report_progress: Callable[[float], None]) -> list[Page]:
    """Return every page after the cover."""
    body_pages: list[Page] = []
    body_contents: list[ContentsEntry] = []
    for section, counts in build_body_sections(snapshot):
        body_contents.append(ContentsEntry(section.title, len(body_pages), counts))
        body_pages += paginate_section(section)
        report_progress(LAYOUT_PROGRESS * len(body_contents) / (len(snapshot.systems) + 3))

    has_replacements = has_unprintable_text(snapshot)

    def paginate_summary(first_body_page_number: int) -> list[Page]:
        contents = [
            entry._replace(page_number=entry.page_number + first_body_page_number)
            for entry in body_contents
        ]
        return paginate_section(build_summary_section(snapshot, contents, has_replacements))

    # The summary lists page numbers that depend on its own length, which they do not change.
    summary_page_count = len(paginate_summary(0))
    return paginate_summary(SUMMARY_PAGE_NUMBER + summary_page_count) + body_pages


def draw_page(
    painter: PagePainter, snapshot: ReportSnapshot, page: Page, page_number: int, page_count: int
) -> None:
    if page.starts_section:
        bookmark = f"page-{page_number}"
        painter.canvas.bookmarkPage(bookmark)
        painter.canvas.addOutlineEntry(page.section.title, bookmark)
    draw_header(painter, snapshot, page.section.title)
    draw_footer(painter, snapshot, f"Page {page_number} of {page_count}")
    top = float(styles.CONTENT_TOP)
    for block in page.blocks:
        block.draw(painter, top)
        top += block.height
    painter.finish_page()


def draw_header(painter: PagePainter, snapshot: ReportSnapshot, section_title: str) -> None:
    right = PAGE_WIDTH - MARGIN
    if snapshot.is_draft:
        draw_draft_label(painter, right, HEADER_TOP - 2)
        right -= 52
    project_name = truncate_text(snapshot.project.name, HEADER_TITLE, CONTENT_WIDTH * 0.45)
    painter.draw_lines((project_name,), HEADER_TITLE, MARGIN, HEADER_TOP)
    section_line = truncate_text(section_title, styles.CELL_MUTED, CONTENT_WIDTH * 0.42)
    painter.draw_lines((section_line,), styles.CELL_MUTED, right, HEADER_TOP, "right")
    painter.draw_box(MARGIN, HEADER_TOP + 18, CONTENT_WIDTH, 1.2, styles.BLUE)


def draw_footer(painter: PagePainter, snapshot: ReportSnapshot, page_label: str) -> None:
    firm_name = truncate_text(snapshot.organisation_name, styles.CAPTION, CONTENT_WIDTH * 0.45)
    title = REPORT_TITLES[snapshot.project.work_type]
    line = f"{firm_name} · {title} · {format_date(snapshot.created_at)}"
    painter.draw_rule(MARGIN, FOOTER_TOP - 5, CONTENT_WIDTH, styles.RULE_GREY)
    painter.draw_lines((line,), styles.CAPTION, MARGIN, FOOTER_TOP)
    painter.draw_lines((page_label,), styles.CAPTION, PAGE_WIDTH - MARGIN, FOOTER_TOP, "right")


def has_unprintable_text(snapshot: ReportSnapshot) -> bool:
    return any(
        REPLACEMENT_CHARACTER in normalise_text(text) for text in set(iterate_text(snapshot))
    )


def iterate_text(snapshot: ReportSnapshot) -> Iterator[str]:
    """Yield each text that users wrote and that the report prints."""
    project = snapshot.project
    yield from (project.name, project.site, snapshot.organisation_name, snapshot.author_name)
    for version in group_by_version(snapshot.items):
        yield version.template_name
        yield from (step.label + step.unit for step in version.steps)
    for item in snapshot.items:
        yield from (item.system_title, item.node.title, item.parent.title if item.parent else "")
    for _, reading, response in snapshot.responses:
        yield from (response.value_text or "", response.entered_by_name, *list_remarks(reading))
        if response.deficiency_status:
            yield response.deficiency_description
