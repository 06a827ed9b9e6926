"""Base class and field types of the request and reply models."""

from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, PlainSerializer, WithJsonSchema

from plenum.domain.numbers import convert_to_decimal, validate_number

# Stored numbers have at most 15 significant digits, so they pass through a JSON number unchanged.
JsonDecimal = Annotated[Decimal, PlainSerializer(float), WithJsonSchema({"type": "number"})]


def parse_json_number(value: object) -> Decimal:
    if isinstance(value, bool) or not isinstance(value, int | float | Decimal):
        raise ValueError(f"value must be a number, got {type(value).__name__}")
    return validate_number(convert_to_decimal(value))


# The sign is not checked here, because it depends on the step's unit.
InputDecimal = Annotated[JsonDecimal, BeforeValidator(parse_json_number)]


class Schema(BaseModel):
    model_config = ConfigDict(from_attributes=True, hide_input_in_errors=True)
