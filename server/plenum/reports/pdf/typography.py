"""Measures, wraps and draws plain text. Nothing here interprets markup."""

import re
import unicodedata
from functools import cache, lru_cache
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.textobject import PDFTextObject

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR, BOLD, EXTRA_BOLD = "Nunito-Regular", "Nunito-Bold", "Nunito-ExtraBold"
# Supplies the symbols and the Greek letters that Nunito lacks.
FALLBACK = "DejaVuSans"
REPLACEMENT_CHARACTER = "\ufffd"
# These need reordering and shaping, without which they would print as a different text.
RIGHT_TO_LEFT_CLASSES = {"R", "AL"}
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]"
)
LINE_HEIGHT_RATIO = 1.3
CACHE_SIZE = 20_000


class TextStyle(NamedTuple):
    font: str
    size: float
    color: tuple[float, float, float]

    @property
    def line_height(self) -> float:
        return self.size * LINE_HEIGHT_RATIO


@cache
def load_font(name: str) -> TTFont:
    font = TTFont(name, FONT_DIRECTORY / f"{name}.ttf")
    pdfmetrics.registerFont(font)
    return font


def has_glyph(font_name: str, character: str) -> bool:
    return ord(character) in load_font(font_name).face.charToGlyph


def is_printable(character: str) -> bool:
    if unicodedata.bidirectional(character) in RIGHT_TO_LEFT_CLASSES:
        return False
    return character.isspace() or has_glyph(REGULAR, character) or has_glyph(FALLBACK, character)


def normalise_text(text: str) -> str:
    """Compose accents, and put REPLACEMENT_CHARACTER for each character that cannot be printed."""
    visible_text = INVISIBLE_CHARACTERS.sub("", text)
    if visible_text.isascii():
        return visible_text
    return "".join(
        character if is_printable(character) else REPLACEMENT_CHARACTER
        for character in unicodedata.normalize("NFC", visible_text)
    )


def split_runs(line: str, font_name: str) -> list[tuple[str, str]]:
    """Split a normalised line into (font name, text) pairs."""
    if line.isascii():
        return [(font_name, line)]
    runs = groupby(line, lambda character: has_glyph(font_name, character))
    return [(font_name if is_covered else FALLBACK, "".join(run)) for is_covered, run in runs]


@lru_cache(CACHE_SIZE)
def measure_line(line: str, style: TextStyle) -> float:
    runs = split_runs(line, style.font)
    return sum(load_font(font_name).stringWidth(run, style.size) for font_name, run in runs)


@lru_cache(CACHE_SIZE)
def measure_text(text: str, style: TextStyle) -> float:
    """Return the width that text needs to print without wrapping."""
    lines = wrap_text(text, style, float("inf"))
    return max((measure_line(line, style) for line in lines), default=0)


@lru_cache(CACHE_SIZE)
def wrap_text(text: str, style: TextStyle, width: float) -> tuple[str, ...]:
    """Return normalised lines no wider than width. Empty lines are dropped."""
    lines: list[str] = []
    for paragraph in normalise_text(text).splitlines():
        line = ""
        for word in paragraph.split():
            if line and measure_line(f"{line} {word}", style) <= width:
                line = f"{line} {word}"
                continue
            *full_lines, line = [line, *break_word(word, style, width)]
            lines += full_lines
        lines.append(line)
    return tuple(line for line in lines if line)


def break_word(word: str, style: TextStyle, width: float) -> list[str]:
    if measure_line(word, style) <= width:
        return [word]
    parts = [""]
    for character in word:
        if parts[-1] and measure_line(parts[-1] + character, style) > width:
            parts.append("")
        parts[-1] += character
    return parts


def truncate_text(text: str, style: TextStyle, width: float) -> str:
    """Return one normalised line, which ends with an ellipsis if text does not fit."""
    if measure_text(text, style) <= width:
        return " ".join(wrap_text(text, style, width))
    return wrap_text(text, style, width - measure_line("…", style))[0] + "…"


class TextWriter:
    """Writes lines into one text object, and sets the font and colour only when they change."""

    def __init__(self, text_object: PDFTextObject) -> None:
        self.text_object = text_object
        self.font: tuple[str, float] | None = None
        self.color: tuple[float, float, float] | None = None

    def write_line(self, line: str, style: TextStyle, x: float, baseline: float) -> None:
        if style.color != self.color:
            self.color = style.color
            self.text_object.setFillColorRGB(*style.color)
        self.text_object.setTextOrigin(x, baseline)
        for font_name, run in split_runs(line, style.font):
            if (font_name, style.size) != self.font:
                self.font = (font_name, style.size)
                self.text_object.setFont(load_font(font_name).fontName, style.size)
            self.text_object.textOut(run)
