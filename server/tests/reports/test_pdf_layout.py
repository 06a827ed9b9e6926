import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from plenum.reports.pdf.blocks import Block, build_table, sum_heights
from plenum.reports.pdf.pagination import CONTENT_HEIGHT, Section, paginate_section
from plenum.reports.pdf.styles import CELL
from plenum.reports.pdf.typography import measure_line, normalise_text, truncate_text, wrap_text

WIDTH = 60


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("e\u0301", "é"),
        ("a\u200bb\x07", "ab"),
        ("VAV 漏风", "VAV \ufffd\ufffd"),
        ("אב", "\ufffd\ufffd"),
    ],
    ids=["combining accent", "invisible", "no glyph", "right to left"],
)
def test_normalise_text_leaves_only_printable_characters(text, expected_text):
    assert normalise_text(text) == expected_text


@settings(deadline=None)
@given(st.text())
def test_wrap_text_keeps_every_visible_character(text):
    printed_text = "".join(wrap_text(text, CELL, WIDTH))

    assert "".join(printed_text.split()) == "".join(normalise_text(text).split())


@settings(deadline=None)
@given(st.text())
def test_wrap_text_keeps_lines_within_the_width(text):
    assert all(measure_line(line, CELL) <= WIDTH for line in wrap_text(text, CELL, WIDTH))


def test_truncate_text_ends_long_text_with_an_ellipsis():
    assert truncate_text("Harbor Point Offices", CELL, WIDTH) == "Harbor Point…"


def test_truncate_text_keeps_short_text_that_has_a_line_break():
    assert truncate_text("a\nb", CELL, WIDTH) == "a b"


@settings(deadline=None)
@given(st.lists(st.builds(Block, height=st.integers(1, 220), keeps_with_next=st.booleans())))
def test_no_page_overflows(body):
    pages = paginate_section(Section("", build_table("Outlets", [Block(height=60)], body)))

    assert all(sum_heights(page.blocks) <= CONTENT_HEIGHT for page in pages)


def test_heading_moves_to_the_page_of_the_block_that_follows_it():
    heading, row = Block(height=20, keeps_with_next=True), Block(height=30)

    pages = paginate_section(Section("", [Block(height=CONTENT_HEIGHT - 25), heading, row]))

    assert pages[1].blocks == [heading, row]


def test_short_table_moves_to_the_next_page_whole():
    table = build_table(None, [], [Block(height=20) for _ in range(10)])

    pages = paginate_section(Section("", [Block(height=CONTENT_HEIGHT - 150), *table]))

    assert pages[1].blocks == table
