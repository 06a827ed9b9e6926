from reportlab.lib.colors import Color as GradientColor

from plenum.reports.pdf import styles
from plenum.reports.pdf.painter import PagePainter
from plenum.reports.pdf.styles import PAGE_HEIGHT, PAGE_WIDTH
from plenum.reports.pdf.typography import (
    BOLD,
    EXTRA_BOLD,
    REGULAR,
    TextStyle,
    measure_line,
    wrap_text,
)
from plenum.reports.pdf.wording import REPORT_TITLES, format_date
from plenum.reports.snapshot import ReportSnapshot

MARGIN = 60
TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN
BANNER_HEIGHT = 500
FIRM_NAME = TextStyle(EXTRA_BOLD, 15, styles.WHITE)
REPORT_TITLE = TextStyle(BOLD, 16, styles.LIGHT_BLUE)
PROJECT_NAME = TextStyle(EXTRA_BOLD, 36, styles.WHITE)
LONG_PROJECT_NAME = PROJECT_NAME._replace(size=21)
MAX_PROJECT_NAME_LINE_COUNT = 3
SITE = TextStyle(REGULAR, 14, styles.WHITE)
FACT_LABEL = TextStyle(BOLD, 8, styles.GREY)
FACT_VALUE = TextStyle(BOLD, 12, styles.INK)
FACT_WIDTH = TEXT_WIDTH / 2
MAX_FACT_LINE_COUNT = 4
DRAFT_LABEL = TextStyle(EXTRA_BOLD, 8, styles.AMBER)


def draw_cover(painter: PagePainter, snapshot: ReportSnapshot) -> None:
    draw_banner(painter)
    firm_lines = wrap_text(snapshot.organisation_name, FIRM_NAME, TEXT_WIDTH - 90)
    painter.draw_lines(firm_lines, FIRM_NAME, MARGIN, MARGIN)
    if snapshot.is_draft:
        draw_draft_label(painter, PAGE_WIDTH - MARGIN, MARGIN - 1, DRAFT_LABEL._replace(size=11))
    draw_title(painter, snapshot)
    top = BANNER_HEIGHT + 48.0
    for row in list_fact_rows(snapshot):
        bottoms = [
            draw_fact(painter, label, value, MARGIN + index * FACT_WIDTH, top)
            for index, (label, value) in enumerate(row)
        ]
        top = max(bottoms) + 22


def draw_banner(painter: PagePainter) -> None:
    canvas, bottom = painter.canvas, PAGE_HEIGHT - BANNER_HEIGHT
    canvas.saveState()
    outline = canvas.beginPath()
    outline.rect(0, bottom, PAGE_WIDTH, BANNER_HEIGHT)
    canvas.clipPath(outline, stroke=0)
    colors = (GradientColor(*styles.DARK_NAVY), GradientColor(*styles.NAVY))
    canvas.linearGradient(0, PAGE_HEIGHT, PAGE_WIDTH, bottom, colors)
    # Concentric squares, like the face of a ceiling diffuser.
    canvas.setStrokeColorRGB(*styles.BLUE, alpha=0.28)
    canvas.setLineWidth(1.2)
    for half_size in range(26, 220, 32):
        left, lower = PAGE_WIDTH - 60 - half_size, PAGE_HEIGHT - 230 - half_size
        canvas.roundRect(left, lower, 2 * half_size, 2 * half_size, half_size / 4)
    canvas.restoreState()
    painter.draw_box(0, BANNER_HEIGHT, PAGE_WIDTH, 7, styles.BLUE)


def draw_title(painter: PagePainter, snapshot: ReportSnapshot) -> None:
    project = snapshot.project
    is_long = len(wrap_text(project.name, PROJECT_NAME, TEXT_WIDTH)) > MAX_PROJECT_NAME_LINE_COUNT
    paragraphs = [
        (wrap_text(text, style, TEXT_WIDTH), style)
        for text, style in [
            (REPORT_TITLES[project.work_type], REPORT_TITLE),
            (project.name, LONG_PROJECT_NAME if is_long else PROJECT_NAME),
            (project.site, SITE),
        ]
    ]
    top = BANNER_HEIGHT - 60 - sum(len(lines) * style.line_height for lines, style in paragraphs)
    for lines, style in paragraphs:
        top = painter.draw_lines(lines, style, MARGIN, top) + 5


def draw_draft_label(
    painter: PagePainter, right: float, top: float, style: TextStyle = DRAFT_LABEL
) -> None:
    text, padding = "DRAFT", style.size * 0.3
    width, height = measure_line(text, style) + 6 * padding, style.line_height + 2 * padding
    painter.draw_box(right - width, top, width, height, styles.AMBER_TINT, radius=height / 2)
    painter.draw_lines((text,), style, right - width / 2, top + padding, "center")


def list_fact_rows(snapshot: ReportSnapshot) -> list[list[tuple[str, str]]]:
    technician_names = sorted({entry.response.entered_by_name for entry in snapshot.responses})
    return [
        [
            ("PREPARED BY", f"{snapshot.author_name}\n{snapshot.organisation_name}"),
            ("TESTED BY", ", ".join(technician_names) or "No readings yet"),
        ],
        [
            ("REPORT DATE", format_date(snapshot.created_at)),
            ("FIELD WORK", describe_test_period(snapshot)),
        ],
    ]


def describe_test_period(snapshot: ReportSnapshot) -> str:
    timestamps = [entry.response.entered_at for entry in snapshot.responses]
    if not timestamps:
        return "Not started"
    first_date = format_date(snapshot.convert_to_local_time(min(timestamps)))
    last_date = format_date(snapshot.convert_to_local_time(max(timestamps)))
    return first_date if first_date == last_date else f"{first_date} to {last_date}"


def draw_fact(painter: PagePainter, label: str, value: str, x: float, top: float) -> float:
    width = FACT_WIDTH - 20
    is_long = len(wrap_text(value, FACT_VALUE, width)) > MAX_FACT_LINE_COUNT
    style = styles.CELL_STRONG if is_long else FACT_VALUE
    value_top = painter.draw_lines((label,), FACT_LABEL, x, top) + 3
    return painter.draw_lines(wrap_text(value, style, width), style, x, value_top)
