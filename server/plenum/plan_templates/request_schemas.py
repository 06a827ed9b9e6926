from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from plenum.domain.calculations import NUMERIC_INPUTS, find_calculation_violation
from plenum.domain.enums import (
    CalculationOperation,
    DesignSource,
    StepInput,
    ToleranceKind,
    WorkType,
)
from plenum.domain.limits import (
    MAX_CHOICES_PER_STEP,
    MAX_STEPS_PER_VERSION,
    MAX_UNIT_LENGTH,
    MIN_CHOICES_PER_STEP,
)
from plenum.domain.units import allows_negative_design
from plenum.schemas import NORMALISE_TEXT, InputDecimal, NameText, Schema

MAX_IDS_PER_REQUEST = 1000

FIELDS_BY_INPUT = {
    StepInput.CHECK: {"required"},
    StepInput.TEXT: {"required"},
    StepInput.PHOTO: {"required"},
    StepInput.CHOICE: {"required", "choices"},
    StepInput.NUMBER: {"required", "unit", "design_source", "records_initial"},
    StepInput.CALCULATED: {"unit", "design_source", "calculation"},
}
FIELDS_BY_TOLERANCE_KIND = {
    ToleranceKind.PERCENT: {"tolerance_pct"},
    ToleranceKind.PERCENT_RANGE: {"tolerance_lower_pct", "tolerance_upper_pct"},
    ToleranceKind.ABSOLUTE: {"tolerance_absolute"},
}

UnitText = Annotated[str, StringConstraints(max_length=MAX_UNIT_LENGTH), NORMALISE_TEXT]
ToleranceLimit = Annotated[InputDecimal, Field(ge=0)]


class CalculationDefinition(Schema):
    operation: CalculationOperation
    input_keys: list[UUID] = Field(max_length=MAX_STEPS_PER_VERSION)
    factor: InputDecimal = Decimal(1)

    @model_validator(mode="after")
    def validate_factor(self) -> Self:
        if self.factor == 0:
            raise ValueError("factor must not be 0")
        return self


class StepDefinition(Schema):
    step_key: UUID = Field(
        description="Kept if an earlier version of the template has it with the same input and "
        "unit. Otherwise the saved step gets a new key, and so do the calculations that use it."
    )
    label: NameText
    input: StepInput
    unit: UnitText = ""
    design_source: DesignSource = DesignSource.NONE
    design_fixed: InputDecimal | None = None
    tolerance_kind: ToleranceKind = ToleranceKind.PERCENT
    tolerance_pct: ToleranceLimit | None = None
    tolerance_lower_pct: ToleranceLimit | None = None
    tolerance_upper_pct: ToleranceLimit | None = None
    tolerance_absolute: ToleranceLimit | None = None
    required: bool = False
    choices: list[NameText] = Field(default=[], max_length=MAX_CHOICES_PER_STEP)
    records_initial: bool = False
    calculation: CalculationDefinition | None = None

    def get_applicable_fields(self) -> set[str]:
        fields = {"step_key", "label", "input"} | FIELDS_BY_INPUT[self.input]
        if self.design_source != DesignSource.NONE:
            fields |= {"tolerance_kind"} | FIELDS_BY_TOLERANCE_KIND[self.tolerance_kind]
        if self.design_source == DesignSource.FIXED:
            fields.add("design_fixed")
        return fields

    @model_validator(mode="after")
    def validate_unused_fields(self) -> Self:
        unused_fields = self.model_dump(exclude_defaults=True).keys() - self.get_applicable_fields()
        if unused_fields:
            raise ValueError(
                f"{', '.join(sorted(unused_fields))} must not be set for input {self.input}, "
                f"design_source {self.design_source} and tolerance_kind {self.tolerance_kind}"
            )
        return self

    @model_validator(mode="after")
    def validate_fixed_design(self) -> Self:
        if self.design_source != DesignSource.FIXED:
            return self
        if self.design_fixed is None:
            raise ValueError("design_fixed is required when design_source is fixed")
        if self.design_fixed < 0 and not allows_negative_design(self.input, self.unit):
            raise ValueError(f"design_fixed must not be negative for unit {self.unit!r}")
        return self

    @model_validator(mode="after")
    def validate_choices(self) -> Self:
        if self.input == StepInput.CHOICE and len(self.choices) < MIN_CHOICES_PER_STEP:
            raise ValueError(f"choices must have at least {MIN_CHOICES_PER_STEP} items")
        if len(set(self.choices)) < len(self.choices):
            raise ValueError("choices must be unique")
        return self

    @model_validator(mode="after")
    def validate_calculation(self) -> Self:
        if self.input == StepInput.CALCULATED and self.calculation is None:
            raise ValueError("calculation is required when input is calculated")
        return self


class TemplateDefinition(Schema):
    name: NameText
    work_type: WorkType
    steps: list[StepDefinition] = Field(min_length=1, max_length=MAX_STEPS_PER_VERSION)

    @model_validator(mode="after")
    def validate_step_keys(self) -> Self:
        if len({step.step_key for step in self.steps}) < len(self.steps):
            raise ValueError("steps must have unique step_key values")
        return self

    @model_validator(mode="after")
    def validate_calculation_inputs(self) -> Self:
        numeric_keys: set[UUID] = set()
        for index, step in enumerate(self.steps):
            if calculation := step.calculation:
                operation, input_keys = calculation.operation, calculation.input_keys
                if violation := find_calculation_violation(operation, input_keys, numeric_keys):
                    raise ValueError(f"steps.{index}.calculation.input_keys: {violation}")
            if step.input in NUMERIC_INPUTS:
                numeric_keys.add(step.step_key)
        return self


class TemplateVersionRequest(TemplateDefinition):
    base_version_number: int = Field(description="The latest version that the author has seen.")


class ProjectUpdateRequest(Schema):
    version_id: UUID = Field(description="Must be the template's latest version.")
    project_ids: list[UUID] = Field(min_length=1, max_length=MAX_IDS_PER_REQUEST)


class StarterTemplateRequest(Schema):
    slugs: list[str] = Field(min_length=1, max_length=MAX_IDS_PER_REQUEST)
