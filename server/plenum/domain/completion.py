from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from plenum.domain.calculations import NUMERIC_INPUTS, compute_calculation
from plenum.domain.enums import DeficiencyStatus, StepInput, ToleranceVerdict
from plenum.domain.protocols import AnswerFields, DesignValues, StepFields
from plenum.domain.text import is_blank
from plenum.domain.tolerance import ReadingEvaluation, evaluate_reading, get_design_value

StepT = TypeVar("StepT", bound=StepFields)

# Maps a step_key to the response of one node.
ResponsesByStepKey = Mapping[UUID, AnswerFields]


@dataclass(frozen=True, slots=True)
class ItemProgress:
    # Excludes calculated steps, as do answered_count and na_count.
    step_count: int
    # Steps that have a value or are N/A.
    answered_count: int
    na_count: int
    # Readings within tolerance or at its limit.
    passed_count: int
    flagged_count: int
    missing_required_count: int
    open_deficiency_count: int
    is_complete: bool


def is_step_answered(step: StepFields, response: AnswerFields | None) -> bool:
    """True for a step that has a value or is N/A. A calculated step is never answered."""
    if response is None:
        return False
    match step.input:
        case StepInput.CALCULATED:
            return False
        case StepInput.CHECK:
            return response.na or response.value_num == 1
        case StepInput.NUMBER:
            return response.na or response.value_num is not None
        case StepInput.TEXT | StepInput.CHOICE:
            return response.na or not is_blank(response.value_text)
        case StepInput.PHOTO:
            return response.na or len(response.photo_ids) > 0


def is_step_missing(step: StepFields, response: AnswerFields | None) -> bool:
    is_required = step.required and step.input != StepInput.CALCULATED
    return is_required and not is_step_answered(step, response)


def find_missing_steps(steps: Sequence[StepT], responses: ResponsesByStepKey) -> list[StepT]:
    """Return the required steps that block Submit, in display order."""
    return [step for step in steps if is_step_missing(step, responses.get(step.step_key))]


def compute_reading(
    step: StepFields, response: AnswerFields | None, earlier_readings: Mapping[UUID, Decimal | None]
) -> Decimal | None:
    if response is not None and response.na:
        return None
    operation, factor = step.calculation_operation, step.calculation_factor
    if operation is not None and factor is not None:
        inputs = [earlier_readings.get(key) for key in step.calculation_input_keys]
        return compute_calculation(operation, factor, inputs)
    return None if response is None else response.value_num


def evaluate_steps(
    steps: Sequence[StepFields], responses: ResponsesByStepKey, design_values: DesignValues
) -> dict[UUID, ReadingEvaluation]:
    """Evaluate each number and calculated step, by step_key. steps must be in display order."""
    readings: dict[UUID, Decimal | None] = {}
    evaluations: dict[UUID, ReadingEvaluation] = {}
    for step in steps:
        if step.input not in NUMERIC_INPUTS:
            continue
        step_key = step.step_key
        reading = readings[step_key] = compute_reading(step, responses.get(step_key), readings)
        evaluations[step_key] = evaluate_reading(
            step,
            reading,
            get_design_value(step, design_values),
            is_calculated=step.input == StepInput.CALCULATED,
        )
    return evaluations


def compute_item_progress(
    steps: Sequence[StepFields], responses: ResponsesByStepKey, design_values: DesignValues
) -> ItemProgress:
    step_count = answered_count = na_count = missing_count = open_deficiency_count = 0
    for step in steps:
        response = responses.get(step.step_key)
        step_count += step.input != StepInput.CALCULATED
        if response is not None and is_step_answered(step, response):
            answered_count += 1
            na_count += response.na
        elif is_step_missing(step, response):
            missing_count += 1
        if response is not None and response.deficiency_status == DeficiencyStatus.OPEN:
            open_deficiency_count += 1

    # Without a response no reading can pass or fail, and an import adds thousands of such nodes.
    evaluations = evaluate_steps(steps, responses, design_values) if responses else {}
    verdicts = [evaluation.verdict for evaluation in evaluations.values()]
    passed_count = verdicts.count(ToleranceVerdict.WITHIN) + verdicts.count(
        ToleranceVerdict.AT_LIMIT
    )
    return ItemProgress(
        step_count=step_count,
        answered_count=answered_count,
        na_count=na_count,
        passed_count=passed_count,
        flagged_count=verdicts.count(ToleranceVerdict.OUT_OF_TOLERANCE),
        missing_required_count=missing_count,
        open_deficiency_count=open_deficiency_count,
        is_complete=missing_count == 0 and answered_count > 0,
    )
