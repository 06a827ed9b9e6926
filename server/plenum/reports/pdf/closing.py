"""The signature block and the abbreviations."""

from dataclasses import dataclass

from plenum.reports.columns import NOT_APPLICABLE
from plenum.reports.pdf import styles
from plenum.reports.pdf.blocks import Block, Cell, Column, build_simple_table, build_text
from plenum.reports.pdf.pagination import Section
from plenum.reports.pdf.painter import PagePainter
from plenum.reports.pdf.reading_cells import FLAG, NO_VALUE
from plenum.reports.pdf.wording import UNIT_NAMES
from plenum.reports.snapshot import ReportSnapshot, group_by_version

SIGNATURE_ROLES = ["Tested by", "Reviewed by", "Received for the client by"]
SIGNATURE_HEIGHT = 70
# The label, left edge and width of each line, as fractions of the page's width.
SIGNATURE_FIELDS = [("Name", 0, 0.34), ("Signature", 0.37, 0.42), ("Date", 0.82, 0.18)]
TERMS = {
    "Initial": "The reading as found, before adjustment",
    "Final": "The reading as left. Only this reading is compared with the tolerance.",
    "% design": "The final reading as a percent of the design value",
    "Diff.": "The final reading minus the design value, in the step's unit",
    FLAG: "Out of tolerance. A reading exactly on the limit is within tolerance.",
    NOT_APPLICABLE: "Not applicable, for the reason given with it. Left out of totals.",
    NO_VALUE: "Not recorded",
    "Rows covered": "How many rows a total includes, where some have no value",
}
TERM_COLUMNS = [Column("Term", 1), Column("Meaning", 5)]


@dataclass(kw_only=True, slots=True)
class SignatureLines(Block):
    role: str

    def draw(self, painter: PagePainter, top: float) -> None:
        painter.draw_lines((self.role,), styles.BODY_STRONG, styles.MARGIN, top + 6)
        rule_y = top + self.height - 20
        for label, left, width in SIGNATURE_FIELDS:
            x = styles.MARGIN + left * styles.CONTENT_WIDTH
            painter.draw_rule(x, rule_y, width * styles.CONTENT_WIDTH, styles.GREY)
            painter.draw_lines((label,), styles.CAPTION, x, rule_y + 2)


def build_closing_section(snapshot: ReportSnapshot) -> Section:
    statement = (
        f"The readings in this report were recorded by {snapshot.organisation_name} for "
        f"{snapshot.project.name}. They describe the equipment on the dates of the field work."
    )
    return Section(
        "Signatures and abbreviations",
        [
            *build_text("Signatures", styles.SECTION_TITLE),
            *build_text(statement, styles.BODY, space_after=10),
            *(SignatureLines(height=SIGNATURE_HEIGHT, role=role) for role in SIGNATURE_ROLES),
            *build_simple_table("Abbreviations and symbols", TERM_COLUMNS, list_terms(snapshot)),
        ],
    )


def list_terms(snapshot: ReportSnapshot) -> list[list[Cell]]:
    units = {step.unit for version in group_by_version(snapshot.items) for step in version.steps}
    terms = TERMS | {unit: name for unit, name in UNIT_NAMES.items() if unit in units}
    return [
        [Cell(term, styles.CELL_FLAGGED if term == FLAG else styles.CELL_STRONG), Cell(meaning)]
        for term, meaning in terms.items()
    ]
