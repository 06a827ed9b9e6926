import json
import re
from typing import Any

from apiflask import APIFlask

from plenum.errors import ErrorBody

ERROR_REFERENCE = {"$ref": "#/components/schemas/ErrorBody"}
PARENT_PREFIX = re.compile(r"(?<=#/components/schemas/)\w+\.")


def configure_openapi(app: APIFlask) -> None:
    app.config["OPENAPI_VERSION"] = "3.1.0"
    app.config["HTTP_ERROR_SCHEMA"] = ERROR_REFERENCE
    app.config["VALIDATION_ERROR_SCHEMA"] = ERROR_REFERENCE
    app.spec_processor(complete_document)  # type: ignore[arg-type]


def complete_document(document: dict[str, Any]) -> dict[str, Any]:
    error_schema = ErrorBody.model_json_schema(ref_template="#/components/schemas/{model}")
    document["components"]["schemas"] |= error_schema.pop("$defs") | {"ErrorBody": error_schema}
    return merge_nested_schemas(document)


def merge_nested_schemas(document: dict[str, Any]) -> dict[str, Any]:
    """APIFlask repeats a nested model as "Parent.Model" for each parent. Keep one "Model"."""
    merged_document: dict[str, Any] = json.loads(PARENT_PREFIX.sub("", json.dumps(document)))
    schemas: dict[str, Any] = {}
    for qualified_name, schema in merged_document["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"OpenAPI schema {name} has two different definitions")
    merged_document["components"]["schemas"] = schemas
    return merged_document
