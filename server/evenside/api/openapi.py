"""Configuration of the OpenAPI document."""

import json
import re
from typing import Any

from apiflask import APIFlask

from evenside.schemas.base import ErrorResponse

NESTED_REFERENCE_PREFIX = re.compile(r"(?<=#/components/schemas/)\w+\.")
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_TAGS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(normalize_spec)


def normalize_spec(generated_spec: object) -> dict[str, Any]:
    """Name each nested model once, and declare the error shape on every operation.

    APIFlask registers a nested model under each parent, as "Parent.Child".
    """
    spec: dict[str, Any] = json.loads(NESTED_REFERENCE_PREFIX.sub("", json.dumps(generated_spec)))
    schemas: dict[str, Any] = {}
    for qualified_name, schema in spec["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        schema.pop("$defs", None)
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schemas have the name {name!r}")
    schemas["ErrorResponse"] = ErrorResponse.model_json_schema()
    spec["components"]["schemas"] = dict(sorted(schemas.items()))

    for path_item in spec["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = ERROR_RESPONSE
    return spec
