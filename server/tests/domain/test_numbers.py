from decimal import Decimal

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from plenum.domain.number_format import format_difference, format_number, format_percent
from plenum.domain.numbers import convert_to_decimal, find_number_violation, validate_number
from tests.support.vectors import load_vectors, parametrize_vectors


@parametrize_vectors(load_vectors("number_validity"))
def test_find_number_violation_matches_vector(vector):
    violation = find_number_violation(Decimal(vector["text"]), vector["allows_negative"])
    assert violation == vector["violation"]


def test_find_number_violation_refuses_an_exponent_beyond_the_decimal_context():
    assert find_number_violation(Decimal("1e999999999"), False) == "too_many_digits"


def test_validate_number_names_the_broken_limit():
    with pytest.raises(ValueError, match="at most 6 decimals"):
        validate_number(Decimal("0.1234567"))


@seed(1)
@given(st.integers(-(10**15) + 1, 10**15 - 1), st.integers(0, 6))
def test_valid_number_survives_conversion_to_float(digits, decimal_places):
    value = validate_number(Decimal(digits).scaleb(-decimal_places))
    assert convert_to_decimal(float(value)) == value


@parametrize_vectors(load_vectors("number_format"))
def test_format_number_matches_vector(vector):
    assert format_number(vector["value"]) == vector["number"]


@parametrize_vectors(load_vectors("number_format"))
def test_format_difference_matches_vector(vector):
    assert format_difference(vector["value"]) == vector["difference"]


def test_format_percent_always_shows_one_decimal():
    assert format_percent(Decimal(90)) == "90.0%"
