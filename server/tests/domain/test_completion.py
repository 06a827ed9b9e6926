from decimal import Decimal

from plenum.domain.completion import compute_item_progress, find_missing_steps
from tests.support.vectors import build_content, build_step, load_vectors, parametrize_vectors


@parametrize_vectors(load_vectors("completion"))
def test_compute_item_progress_matches_vector(vector):
    steps = [build_step(index, **item["step"]) for index, item in enumerate(vector["items"])]
    responses = {
        step.step_key: build_content(**item["response"])
        for step, item in zip(steps, vector["items"], strict=True)
        if item["response"]
    }
    progress = compute_item_progress(steps, responses, {})
    assert {name: getattr(progress, name) for name in vector["progress"]} == vector["progress"]


def test_reading_at_the_limit_counts_as_passed():
    step = build_step(design_source="fixed", design_fixed=Decimal(500), tolerance_pct=Decimal(10))
    responses = {step.step_key: build_content(value_num=Decimal(450))}
    assert compute_item_progress([step], responses, {}).passed_count == 1


def test_na_count_excludes_calculated_steps():
    steps = [build_step(0), build_step(1, input="calculated")]
    responses = {step.step_key: build_content(na=True) for step in steps}
    assert compute_item_progress(steps, responses, {}).na_count == 1


def test_find_missing_steps_lists_only_open_required_steps():
    steps = [build_step(0, required=True), build_step(1), build_step(2, required=True)]
    responses = {steps[0].step_key: build_content(value_num=Decimal(1))}
    assert find_missing_steps(steps, responses) == [steps[2]]
