"""Page geometry in points, and the colours and type of the app's light theme."""

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import LETTER

from plenum.reports.pdf.typography import BOLD, EXTRA_BOLD, REGULAR, TextStyle

Color = tuple[float, float, float]

PAGE_WIDTH, PAGE_HEIGHT = LETTER
MARGIN = 44
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
# Vertical positions are measured down from the top of the page.
CONTENT_TOP = 72
CONTENT_BOTTOM = PAGE_HEIGHT - 56
CELL_PADDING = 4


def parse_color(hex_code: str) -> Color:
    return HexColor(hex_code).rgb()


NAVY = parse_color("#0D2F52")
DARK_NAVY = parse_color("#0A1628")
BLUE = parse_color("#0078D4")
DARK_BLUE = parse_color("#005A9E")
LIGHT_BLUE = parse_color("#9CCFFF")
BLUE_TINT = parse_color("#E3F1FC")
WHITE = parse_color("#FFFFFF")
INK = parse_color("#0F172A")
GREY = parse_color("#475569")
RULE_GREY = parse_color("#D5DDE7")
GREY_TINT = parse_color("#EEF2F6")
PAGE_TINT = parse_color("#F7F8FA")
GREEN = parse_color("#047857")
GREEN_TINT = parse_color("#DFF7EE")
AMBER = parse_color("#9A4A05")
AMBER_TINT = parse_color("#FFF0DF")
RED = parse_color("#B91C1C")
RED_TINT = parse_color("#FEE9E7")

SECTION_TITLE = TextStyle(EXTRA_BOLD, 19, NAVY)
TABLE_TITLE = TextStyle(BOLD, 10.5, DARK_BLUE)
BODY = TextStyle(REGULAR, 10, INK)
BODY_STRONG = TextStyle(BOLD, 10, INK)
BODY_MUTED = TextStyle(REGULAR, 9.5, GREY)
COLUMN_TITLE = TextStyle(BOLD, 7.5, WHITE)
COLUMN_SUBTITLE = TextStyle(BOLD, 7, NAVY)
CELL = TextStyle(REGULAR, 8.5, INK)
CELL_STRONG = TextStyle(BOLD, 8.5, INK)
CELL_MUTED = TextStyle(REGULAR, 8.5, GREY)
CELL_FLAGGED = TextStyle(BOLD, 8.5, RED)
CAPTION = TextStyle(REGULAR, 8, GREY)
