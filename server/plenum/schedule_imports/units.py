"""Recognises a unit however a schedule spells it. No value is ever converted."""

import re
import unicodedata
from functools import lru_cache

from plenum.domain.units import UNIT_CATALOGUE, Quantity
from plenum.schedule_imports.sheets import FULL_WIDTH_TO_ASCII

ALTERNATIVE_SPELLINGS = {
    "CFM": ["ft3/min", "cu ft/min", "cf/min"],
    "L/s": ["lps", "l/sec", "ls"],
    "m³/h": ["m3/hr", "cmh", "m3h"],
    "m³/s": ["m3/sec", "cms"],
    "GPM": ["gal/min", "usgpm", "gal us/min"],
    "in. w.g.": ["in wc", "in h2o", "iwc", "iwg", '"wg', '"wc'],
    "ft w.g.": ["ft wc", "ft h2o", "ft hd", "ft head"],
    "psi": ["psig", "psid"],
    "mm H₂O": ["mm wg", "mm wc"],
    "°F": ["f", "deg f"],
    "°C": ["c", "deg c"],
    "FPM": ["ft/min"],
    "RPM": ["r/min", "rev/min", "1/min"],
    "hp": ["bhp"],
    "Btu/h": ["btuh", "btu/hr"],
    "MBH": ["kbtu/h"],
    "ton": ["tons"],
    "W": ["watts"],
    "ft²": ["sq ft", "sf"],
    "m²": ["sq m"],
    "V": ["volts"],
    "A": ["amps"],
}
# The unit picker does not offer these, but a column in one of them must not pass as another unit.
OTHER_UNITS = {
    Quantity.AIRFLOW: ("m³/min", "CFH", "CFS", "kCFM", "MCFM"),
    Quantity.WATER_FLOW: ("L/min", "LPM", "L/h", "GPH", "kg/s", "kg/h"),
    Quantity.PRESSURE: ("mbar", "hPa", "m H₂O", "mmHg"),
    Quantity.TEMPERATURE: ("K",),
    Quantity.POWER: ("MW", "kVA"),
    Quantity.AREA: ("in²", "cm²"),
    Quantity.ELECTRICAL: ("mA", "kV"),
}
# Outside brackets these are more often abbreviations: dry bulb, fan coil, supply fan, mixed air.
AMBIGUOUS_KEYS = {"db", "fc", "sf", "ma", "ls", "kv", "a", "c", "f", "k", "v", "w"}
MAX_WORDS_PER_UNIT = 4

PER_WORD = re.compile(r"(?<![a-z])per(?![a-z])")
IGNORED_CHARACTERS = re.compile(r"[\s._^-]")
BRACKETED_TEXT = re.compile(r"[(\[]([^()\[\]]*)[)\]]")
# Matches the key of a length, or of a quantity per time or area, that no list above has.
UNLISTED_UNIT_KEY = re.compile(r"ft|in|mm|m|.+/(s|sec|min|h|hr|ft2|sqft|sf|m2)")
HEADING_SEPARATORS = re.compile(r"[\s_,:()\[\]-]+")


@lru_cache(maxsize=1024)
def compute_unit_key(text: str) -> str:
    folded_text = unicodedata.normalize("NFKC", text.replace("º", "°")).casefold()
    return IGNORED_CHARACTERS.sub("", PER_WORD.sub("/", folded_text))


QUANTITY_BY_UNIT = {
    unit: quantity
    for catalogue in (UNIT_CATALOGUE, OTHER_UNITS)
    for quantity, units in catalogue.items()
    for unit in units
}
UNIT_BY_KEY = {
    compute_unit_key(spelling): unit
    for unit in QUANTITY_BY_UNIT
    for spelling in [unit, *ALTERNATIVE_SPELLINGS.get(unit, [])]
}


def is_known_unit(text: str) -> bool:
    return compute_unit_key(text) in UNIT_BY_KEY


def get_standard_spelling(text: str) -> str:
    return UNIT_BY_KEY.get(compute_unit_key(text), text)


def get_unit_quantity(text: str) -> Quantity | None:
    return QUANTITY_BY_UNIT.get(get_standard_spelling(text))


def is_same_unit(left: str, right: str) -> bool:
    left_key, right_key = (compute_unit_key(get_standard_spelling(unit)) for unit in (left, right))
    return left_key == right_key


def is_spelling_of(text: str, unit: str) -> bool:
    """Like is_same_unit, but a length also stands for that length of water gauge: "Head (ft)"."""
    return is_same_unit(text, unit) or is_same_unit(f"{text} w.g.", unit)


def split_heading_unit(heading: str) -> tuple[str, str]:
    """Return (the heading without its unit, the unit or ""): "Max (cfm)" is ("Max", "CFM")."""
    heading = heading.translate(FULL_WIDTH_TO_ASCII)
    for match in BRACKETED_TEXT.finditer(heading):
        if is_known_unit(match[1]):
            return heading.replace(match[0], " ").strip(), get_standard_spelling(match[1])
    words = HEADING_SEPARATORS.split(heading)
    for word_count in range(MAX_WORDS_PER_UNIT, 0, -1):
        for start in range(len(words) - word_count, -1, -1):
            key = compute_unit_key(" ".join(words[start : start + word_count]))
            if key in UNIT_BY_KEY and key not in AMBIGUOUS_KEYS:
                return " ".join(words[:start] + words[start + word_count :]), UNIT_BY_KEY[key]
    for match in BRACKETED_TEXT.finditer(heading):
        if UNLISTED_UNIT_KEY.fullmatch(compute_unit_key(match[1])):
            return heading.replace(match[0], " ").strip(), match[1]
    return heading, ""
