from typing import Literal

from reportlab.pdfgen.canvas import Canvas

from plenum.reports.pdf.styles import PAGE_HEIGHT, Color
from plenum.reports.pdf.typography import TextStyle, TextWriter, measure_line

Alignment = Literal["left", "center", "right"]

ALIGNMENT_FACTORS = {"left": 0, "center": 0.5, "right": 1}
# Centres Nunito's capitals in a line, as a fraction of the font size below the line's top.
BASELINE_RATIO = 1.0
RULE_THICKNESS = 0.5


class PagePainter:
    """Draws one page, with y measured down from its top. Text lies above every shape."""

    def __init__(self, canvas: Canvas) -> None:
        self.canvas = canvas
        self.writer = TextWriter(canvas.beginText())

    def draw_lines(
        self,
        lines: tuple[str, ...],
        style: TextStyle,
        x: float,
        top: float,
        alignment: Alignment = "left",
    ) -> float:
        """Draw lines from wrap_text, aligned at x, and return the y below the last."""
        factor = ALIGNMENT_FACTORS[alignment]
        for line in lines:
            left = x - factor * measure_line(line, style) if factor else x
            baseline = PAGE_HEIGHT - top - style.size * BASELINE_RATIO
            self.writer.write_line(line, style, left, baseline)
            top += style.line_height
        return top

    def draw_box(
        self, x: float, top: float, width: float, height: float, color: Color, radius: float = 0
    ) -> None:
        self.canvas.setFillColorRGB(*color)
        bottom = PAGE_HEIGHT - top - height
        if radius:
            self.canvas.roundRect(x, bottom, width, height, radius, stroke=0, fill=1)
        else:
            self.canvas.rect(x, bottom, width, height, stroke=0, fill=1)

    def draw_rule(self, x: float, y: float, width: float, color: Color) -> None:
        self.draw_box(x, y - RULE_THICKNESS, width, RULE_THICKNESS, color)

    def finish_page(self) -> None:
        self.canvas.drawText(self.writer.text_object)
        self.canvas.showPage()
