"""What the words of a column heading or a step label mean."""

import re
from dataclasses import dataclass

from plenum.domain.units import Quantity
from plenum.schedule_imports.units import get_unit_quantity, split_heading_unit

# Each list is in order of preference.
TAG_HEADINGS = ["tag", "mark", "designation", "symbol"]
IDENTIFIER_HEADINGS = ["id", "ref", "no", "number"]
PARENT_HEADINGS = ["parent", "served by", "fed from", "fed by", "parent system"]
NAME_HEADINGS = [
    "name",
    "description",
    "room name",
    "area served",
    "serves",
    "service",
    "room",
    "location",
    "space",
    "zone",
]
# Ordered from the end of a duct or pipe to its source, so that a later one can be the parent.
EQUIPMENT_HEADINGS = [
    "point",
    "outlet",
    "diffuser",
    "grille",
    "terminal",
    "vav",
    "vav box",
    "box",
    "fcu",
    "coil",
    "pump",
    "fan",
    "equipment",
    "unit",
    "ahu",
    "air handler",
    "rtu",
    "system",
]

ROLE_HEADINGS = {
    *TAG_HEADINGS,
    *IDENTIFIER_HEADINGS,
    *PARENT_HEADINGS,
    *NAME_HEADINGS,
    *EQUIPMENT_HEADINGS,
}
IDENTIFIER_WORDS = {*TAG_HEADINGS, *IDENTIFIER_HEADINGS}

SYNONYMS = {
    "max": "maximum",
    "min": "minimum",
    "sa": "supply",
    "ra": "return",
    "oa": "outdoor",
    "outside": "outdoor",
    "heating": "reheat",
    "htg": "reheat",
    "temp": "temperature",
    "fla": "amps",
    "current": "amps",
    "volts": "voltage",
    "ewt": "entering water temperature",
    "lwt": "leaving water temperature",
    "eat": "entering air temperature",
    "lat": "leaving air temperature",
    "tsp": "total static pressure",
    "wpd": "water pressure drop",
}
FILLER_WORDS = {"design", "rated", "scheduled", "target", "value", "rate", "of", "in"}
FLOW_WORDS = {"air", "airflow", "water", "flow", "volume", "coil", "hw", "chw"}

WORD = re.compile(r"[^\W_]+")
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z])")


@dataclass(frozen=True)
class Measure:
    """ "Max air flow (L/s)" has the qualifier "maximum", the quantity airflow and the unit L/s."""

    qualifiers: frozenset[str]
    quantity: Quantity | None
    unit: str


def split_words(text: str) -> list[str]:
    return WORD.findall(CAMEL_CASE_BOUNDARY.sub(" ", text).casefold())


def get_heading_subject(heading: str) -> str:
    """Drop a trailing identifier word: "AHU No." is "ahu", and "Tag No." is "tag"."""
    words = split_words(heading)
    while len(words) > 1 and words[-1] in IDENTIFIER_WORDS:
        words.pop()
    return " ".join(words)


def is_role_heading(heading: str) -> bool:
    return get_heading_subject(heading) in ROLE_HEADINGS


def parse_measure(label: str, unit: str = "") -> Measure:
    """Take the unit from label if unit is empty."""
    label_without_unit, label_unit = split_heading_unit(CAMEL_CASE_BOUNDARY.sub(" ", label))
    unit = unit or label_unit
    words = {
        word
        for original_word in split_words(label_without_unit)
        for word in SYNONYMS.get(original_word, original_word).split()
    } - FILLER_WORDS
    # The words decide first, because L/s measures both air and water.
    if "airflow" in words or {"air", "flow"} <= words:
        return Measure(frozenset(words - FLOW_WORDS), Quantity.AIRFLOW, unit)
    if {"water", "flow"} <= words:
        return Measure(frozenset(words - FLOW_WORDS), Quantity.WATER_FLOW, unit)
    quantity = get_unit_quantity(unit)
    is_flow = "flow" in words or quantity in (Quantity.AIRFLOW, Quantity.WATER_FLOW)
    return Measure(frozenset(words - FLOW_WORDS if is_flow else words), quantity, unit)
