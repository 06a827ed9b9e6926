from plenum.domain.tolerance import evaluate_reading
from plenum.domain.totals import compute_step_totals
from tests.support.vectors import build_step, load_vectors, parametrize_vectors


@parametrize_vectors(load_vectors("totals"))
def test_compute_step_totals_matches_vector(vector):
    step = build_step(**vector["step"])
    rows = [evaluate_reading(step, row["measured"], row["design"]) for row in vector["rows"]]
    totals = compute_step_totals(step, rows)
    assert {
        "design_sum": totals.design.sum,
        "measured_sum": totals.measured.sum,
        "measured_average": totals.measured.average,
        "percent": totals.percent_of_design,
    } == vector["totals"]
