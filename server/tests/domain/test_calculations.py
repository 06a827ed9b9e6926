from plenum.domain.calculations import find_calculation_violation
from plenum.domain.completion import evaluate_steps
from tests.support.vectors import (
    build_content,
    build_step,
    get_indexed_id,
    load_vectors,
    parametrize_vectors,
)


def build_calculated_step(index, calculation):
    return build_step(
        index,
        input="calculated",
        calculation_operation=calculation["operation"],
        calculation_input_keys=list(map(get_indexed_id, calculation["input_indexes"])),
        calculation_factor=calculation["factor"],
    )


@parametrize_vectors(load_vectors("calculations"))
def test_calculated_result_matches_vector(vector):
    responses = {
        get_indexed_id(index): build_content(value_num=reading)
        for index, reading in enumerate(vector["readings"])
    }
    steps = [build_step(index) for index in range(len(responses))]
    for calculation in vector["calculations"]:
        steps.append(build_calculated_step(len(steps), calculation))

    assert evaluate_steps(steps, responses, {})[steps[-1].step_key].value == vector["result"]


@parametrize_vectors(load_vectors("calculation_inputs"))
def test_find_calculation_violation_matches_vector(vector):
    input_keys = list(map(get_indexed_id, vector["input_indexes"]))
    available_keys = set(map(get_indexed_id, range(int(vector["earlier_step_count"]))))
    violation = find_calculation_violation(vector["operation"], input_keys, available_keys)
    assert violation == vector["violation"]
