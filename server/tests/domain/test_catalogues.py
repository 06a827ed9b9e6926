from plenum.domain import limits
from plenum.domain.units import UNIT_CATALOGUE, allows_negative, is_summable
from tests.support.vectors import load_vectors, parametrize_vectors

UNIT_VECTORS = load_vectors("units")


def test_limits_match_the_vectors():
    values = {name: value for name, value in vars(limits).items() if name.isupper()}
    assert values == load_vectors("limits")


def test_unit_catalogue_matches_the_vectors():
    catalogue = {quantity: list(units) for quantity, units in UNIT_CATALOGUE.items()}
    assert catalogue == UNIT_VECTORS["catalogue"]


@parametrize_vectors(UNIT_VECTORS["cases"])
def test_allows_negative_matches_vector(vector):
    assert allows_negative(vector["unit"]) == vector["allows_negative"]


@parametrize_vectors(UNIT_VECTORS["cases"])
def test_is_summable_matches_vector(vector):
    assert is_summable(vector["unit"]) == vector["is_summable"]
