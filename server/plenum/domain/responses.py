from dataclasses import dataclass
from operator import attrgetter
from uuid import UUID, uuid5

from plenum.domain.enums import StepInput
from plenum.domain.limits import MAX_PHOTOS_PER_RESPONSE, MAX_TEXT_LENGTH
from plenum.domain.numbers import NUMBER_REQUIREMENTS, find_number_violation
from plenum.domain.protocols import ContentFields, StepFields
from plenum.domain.text import is_blank
from plenum.domain.units import allows_negative

NUMBER_FIELDS = ("value_num", "initial_num")
TEXT_FIELDS = ("value_text", "na_reason", "note", "deficiency_description")

get_scalar_content = attrgetter(*NUMBER_FIELDS, *TEXT_FIELDS, "na", "deficiency_status")


@dataclass(frozen=True, slots=True)
class ResponseViolation:
    field: str
    code: str
    requirement: str

    @property
    def message(self) -> str:
        return f"{self.field} {self.requirement}"


def compute_response_id(node_id: UUID, step_key: UUID) -> UUID:
    """Derive the id, so that two devices that answer the same step offline edit one response."""
    return uuid5(node_id, str(step_key))


def is_content_equal(left: ContentFields, right: ContentFields) -> bool:
    has_same_photos = list(left.photo_ids) == list(right.photo_ids)
    return has_same_photos and get_scalar_content(left) == get_scalar_content(right)


def create_input_type_violation(field: str, step: StepFields) -> ResponseViolation:
    return ResponseViolation(field, "wrong_input_type", f"is not valid for a {step.input} step")


def find_value_violation(step: StepFields, content: ContentFields) -> ResponseViolation | None:
    for field in NUMBER_FIELDS:
        value = getattr(content, field)
        if value is None or (step.input == StepInput.CHECK and field == "value_num" and value == 1):
            continue
        if step.input != StepInput.NUMBER:
            return create_input_type_violation(field, step)
        if violation := find_number_violation(value, allows_negative(step.unit)):
            return ResponseViolation(field, violation, NUMBER_REQUIREMENTS[violation])
    if content.value_text is None or step.input == StepInput.TEXT:
        return None
    if step.input != StepInput.CHOICE:
        return create_input_type_violation("value_text", step)
    if content.value_text not in step.choices:
        return ResponseViolation("value_text", "unknown_choice", "must be one of step.choices")
    return None


def find_response_violation(step: StepFields, content: ContentFields) -> ResponseViolation | None:
    for field in TEXT_FIELDS:
        length = len(getattr(content, field) or "")
        if length > MAX_TEXT_LENGTH:
            requirement = f"must have at most {MAX_TEXT_LENGTH} characters, got {length}"
            return ResponseViolation(field, "too_long", requirement)
    if content.na and is_blank(content.na_reason):
        return ResponseViolation("na_reason", "required", "must not be blank when na is true")
    photo_count = len(content.photo_ids)
    if photo_count > MAX_PHOTOS_PER_RESPONSE:
        requirement = f"must have at most {MAX_PHOTOS_PER_RESPONSE} items, got {photo_count}"
        return ResponseViolation("photo_ids", "too_many_photos", requirement)
    if len(set(content.photo_ids)) < photo_count:
        return ResponseViolation("photo_ids", "duplicate_photo", "must be unique")
    return find_value_violation(step, content)
