from decimal import Decimal
from uuid import UUID

import pytest

from plenum.domain.responses import compute_response_id, find_response_violation, is_content_equal
from plenum.domain.text import sanitise_text
from tests.support.vectors import build_content, build_step, load_vectors, parametrize_vectors


@parametrize_vectors(load_vectors("response_id"))
def test_compute_response_id_matches_vector(vector):
    response_id = compute_response_id(UUID(vector["node_id"]), UUID(vector["step_key"]))
    assert str(response_id) == vector["response_id"]


@parametrize_vectors(load_vectors("response_validity"))
def test_find_response_violation_matches_vector(vector):
    step, content = build_step(**vector["step"]), build_content(**vector["response"])
    violation = find_response_violation(step, content)
    assert (violation and {"field": violation.field, "code": violation.code}) == vector["violation"]


@parametrize_vectors(load_vectors("text"))
def test_sanitise_text_matches_vector(vector):
    assert sanitise_text(vector["text"]) == vector["sanitised"]


def test_note_of_2000_emoji_is_valid():
    assert find_response_violation(build_step(), build_content(note="🔧" * 2000)) is None


def test_note_of_2001_characters_is_refused_with_its_length():
    violation = find_response_violation(build_step(), build_content(note="x" * 2001))
    assert violation.message == "note must have at most 2000 characters, got 2001"


def test_content_is_equal_when_numbers_differ_only_in_trailing_zeros():
    left, right = build_content(value_num=Decimal("450.0")), build_content(value_num=Decimal(450))
    assert is_content_equal(left, right)


@pytest.mark.parametrize(
    "change",
    [{"initial_num": Decimal(0)}, {"note": "x"}, {"na": True}, {"photo_ids": [UUID(int=1)]}],
    ids=str,
)
def test_content_differs_when_one_field_differs(change):
    assert not is_content_equal(build_content(), build_content(**change))
