"""Base class and field types of the request and reply models."""

from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, ConfigDict, PlainSerializer, WithJsonSchema

# Stored numbers have at most 15 significant digits, so they pass through a JSON number unchanged.
JsonDecimal = Annotated[Decimal, PlainSerializer(float), WithJsonSchema({"type": "number"})]


class Schema(BaseModel):
    model_config = ConfigDict(from_attributes=True, hide_input_in_errors=True)
