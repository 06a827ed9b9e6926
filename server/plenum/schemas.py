"""Base class and field types of the request and reply models."""

from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from plenum.domain.limits import MAX_NAME_LENGTH, MAX_TAG_LENGTH, MAX_TEXT_LENGTH
from plenum.domain.numbers import convert_to_decimal, validate_number
from plenum.domain.text import sanitise_text

# Stored numbers have at most 15 significant digits, so they pass through a JSON number unchanged.
JsonDecimal = Annotated[Decimal, PlainSerializer(float), WithJsonSchema({"type": "number"})]


def parse_json_number(value: object) -> Decimal:
    if isinstance(value, bool) or not isinstance(value, int | float | Decimal):
        raise ValueError(f"value must be a number, got {type(value).__name__}")
    return validate_number(convert_to_decimal(value))


# The sign is not checked here, because it depends on the step's unit.
InputDecimal = Annotated[JsonDecimal, BeforeValidator(parse_json_number)]


def normalise_text(value: object) -> object:
    return sanitise_text(value).strip() if isinstance(value, str) else value


# Placed after the constraints of a type, it runs before them.
NORMALISE_TEXT = BeforeValidator(normalise_text)

NameText = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), NORMALISE_TEXT
]
OptionalNameText = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH), NORMALISE_TEXT]
TagText = Annotated[str, StringConstraints(max_length=MAX_TAG_LENGTH), NORMALISE_TEXT]
LongText = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_TEXT_LENGTH), NORMALISE_TEXT
]
EmailAddress = Annotated[EmailStr, NORMALISE_TEXT, AfterValidator(str.lower)]


class Schema(BaseModel):
    model_config = ConfigDict(from_attributes=True, hide_input_in_errors=True)
