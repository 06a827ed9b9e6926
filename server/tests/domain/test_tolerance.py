from decimal import Decimal
from fractions import Fraction

from hypothesis import given, seed
from hypothesis import strategies as st

from plenum.domain.tolerance import (
    compute_percent_of_design,
    describe_tolerance,
    evaluate_reading,
    get_design_value,
)
from tests.support.vectors import build_step, load_vectors, parametrize_vectors

TOLERANCE_VECTORS = load_vectors("tolerance")
READING_VECTORS = [
    {"step": vector["step"], **reading}
    for vector in TOLERANCE_VECTORS
    for reading in vector["readings"]
]

positive_numbers = st.decimals("0.000001", "999999999", places=6)


@parametrize_vectors(load_vectors("percent_of_design"))
def test_compute_percent_of_design_matches_vector(vector):
    assert compute_percent_of_design(vector["measured"], vector["design"]) == vector["percent"]


@seed(1)
@given(positive_numbers, positive_numbers)
def test_percent_is_within_half_a_tenth_of_the_exact_ratio(measured_value, design_value):
    exact_percent = 100 * Fraction(measured_value) / Fraction(design_value)
    percent = compute_percent_of_design(measured_value, design_value)
    assert abs(Fraction(percent) - exact_percent) <= Fraction(1, 20)


@parametrize_vectors(READING_VECTORS)
def test_evaluate_reading_matches_vector(vector):
    step = build_step(**vector["step"])
    evaluation = evaluate_reading(step, vector["measured"], vector["design"])
    assert evaluation.percent_of_design == vector.get("percent")
    assert evaluation.difference == vector.get("difference")
    assert evaluation.verdict == vector["verdict"]


@parametrize_vectors(TOLERANCE_VECTORS)
def test_describe_tolerance_matches_vector(vector):
    assert describe_tolerance(build_step(**vector["step"])) == vector["description"]


def test_get_design_value_reads_a_stored_float_exactly():
    step = build_step(design_source="per_equipment")
    assert get_design_value(step, {str(step.step_key): 0.1}) == Decimal("0.1")


def test_get_design_value_ignores_a_stored_value_when_the_step_has_no_design():
    step = build_step(design_source="none")
    assert get_design_value(step, {str(step.step_key): 500}) is None
