"""Loads the vectors in test/vectors/, which the app's tests also run."""

import json
from decimal import Decimal
from pathlib import Path
from types import SimpleNamespace
from uuid import UUID

import pytest

VECTOR_DIRECTORY = Path(__file__).parents[3] / "test" / "vectors"

STEP_DEFAULTS = {
    "input": "number",
    "unit": "CFM",
    "design_source": "none",
    "design_fixed": None,
    "tolerance_kind": "percent",
    "tolerance_pct": None,
    "tolerance_lower_pct": None,
    "tolerance_upper_pct": None,
    "tolerance_absolute": None,
    "required": False,
    "choices": [],
    "calculation_operation": None,
    "calculation_input_keys": [],
    "calculation_factor": None,
}

CONTENT_DEFAULTS = {
    "value_num": None,
    "value_text": None,
    "initial_num": None,
    "na": False,
    "na_reason": "",
    "note": "",
    "photo_ids": [],
    "deficiency_status": None,
    "deficiency_description": "",
}


def load_vectors(name):
    text = (VECTOR_DIRECTORY / f"{name}.json").read_text(encoding="utf-8")
    return json.loads(text, parse_float=Decimal, parse_int=Decimal)


def parametrize_vectors(vectors):
    return pytest.mark.parametrize("vector", vectors, ids=lambda vector: vector.get("name"))


def get_indexed_id(index):
    return None if index is None else UUID(int=int(index))


def build_step(index=0, **overrides):
    return SimpleNamespace(step_key=get_indexed_id(index), **(STEP_DEFAULTS | overrides))


def build_content(**overrides):
    return SimpleNamespace(**(CONTENT_DEFAULTS | overrides))
