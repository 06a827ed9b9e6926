"""Builders of starter steps. A label is unique in its template, so calculations refer to labels."""

from dataclasses import dataclass
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5

from plenum.domain.enums import (
    CalculationOperation,
    DesignSource,
    StepInput,
    ToleranceKind,
    WorkType,
)
from plenum.plan_templates.request_schemas import StepDefinition

# The design and tolerance fields of a StepDefinition.
Criteria = dict[str, Any]

NO_DESIGN: Criteria = {}
UNJUDGED_DESIGN: Criteria = {"design_source": DesignSource.PER_EQUIPMENT}
WITHIN_10_PERCENT = UNJUDGED_DESIGN | {"tolerance_pct": 10}
AT_MOST_DESIGN = UNJUDGED_DESIGN | {
    "tolerance_kind": ToleranceKind.PERCENT_RANGE,
    "tolerance_upper_pct": 0,
}
AT_LEAST_DESIGN = UNJUDGED_DESIGN | {
    "tolerance_kind": ToleranceKind.PERCENT_RANGE,
    "tolerance_lower_pct": 0,
}
UP_TO_10_PERCENT_OVER = AT_LEAST_DESIGN | {"tolerance_upper_pct": 10}


@dataclass(frozen=True)
class StarterTemplate:
    slug: str
    name: str
    work_type: WorkType
    description: str
    steps: list[StepDefinition]

    @property
    def step_labels(self) -> list[str]:
        return [step.label for step in self.steps]


def build_band(deviation: float) -> Criteria:
    return UNJUDGED_DESIGN | {
        "tolerance_kind": ToleranceKind.ABSOLUTE,
        "tolerance_absolute": deviation,
    }


def build_fixed_maximum(maximum: float) -> Criteria:
    return AT_MOST_DESIGN | {"design_source": DesignSource.FIXED, "design_fixed": maximum}


def derive_step_key(label: str) -> UUID:
    return uuid5(NAMESPACE_OID, label)


def build_step(label: str, step_input: StepInput, fields: dict[str, Any]) -> StepDefinition:
    return StepDefinition(step_key=derive_step_key(label), label=label, input=step_input, **fields)


def build_check(label: str) -> StepDefinition:
    return build_step(label, StepInput.CHECK, {"required": True})


def build_text(label: str, *, required: bool = False) -> StepDefinition:
    return build_step(label, StepInput.TEXT, {"required": required})


def build_photo(label: str, *, required: bool = False) -> StepDefinition:
    return build_step(label, StepInput.PHOTO, {"required": required})


def build_choice(label: str, choices: list[str], *, required: bool = True) -> StepDefinition:
    return build_step(label, StepInput.CHOICE, {"choices": choices, "required": required})


def build_number(
    label: str,
    unit: str,
    criteria: Criteria = NO_DESIGN,
    *,
    required: bool = True,
    records_initial: bool = False,
) -> StepDefinition:
    fields = {"unit": unit, "required": required, "records_initial": records_initial}
    return build_step(label, StepInput.NUMBER, fields | criteria)


def build_calculation(
    label: str,
    unit: str,
    operation: CalculationOperation,
    input_labels: list[str],
    criteria: Criteria = NO_DESIGN,
    *,
    factor: float = 1,
) -> StepDefinition:
    input_keys = [derive_step_key(input_label) for input_label in input_labels]
    calculation = {"operation": operation, "input_keys": input_keys, "factor": factor}
    fields = {"unit": unit, "calculation": calculation}
    return build_step(label, StepInput.CALCULATED, fields | criteria)
