"""Post-processing of the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

from flask import current_app

from longtail.schemas import SLUG_PATTERN

NESTED_REFERENCE = re.compile(r'(?<=#/components/schemas/)[\w.]+\.(?=\w+")')
URL_VARIABLE = re.compile(r"<(\w+)(?:\((.*?)\))?:(\w+)>")
SCHEMAS_BY_CONVERTER: dict[str, dict[str, Any]] = {
    "int": {"type": "integer", "minimum": 0},
    "slug": {"type": "string", "pattern": f"^{SLUG_PATTERN}$"},
    "uuid": {"type": "string", "format": "uuid"},
}
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/HTTPError"}}}
COMMON_ERRORS = {"429": "A rate limit was exceeded.", "503": "A service is unavailable."}
BODY_ERRORS = {"400": "The body is malformed.", "413": "The body is too large."}


def flatten_schema_names(spec: dict[str, Any]) -> dict[str, Any]:
    """Rename `Catalog.Place` to `Place`, so that the app's generated types have one name each."""
    flattened: dict[str, Any] = json.loads(NESTED_REFERENCE.sub("", json.dumps(spec)))
    schemas: dict[str, Any] = {}
    for nested_name, schema in flattened["components"]["schemas"].items():
        name = nested_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different API schemas are named {name}")
    flattened["components"]["schemas"] = schemas
    return flattened


def describe_path_parameters(spec: dict[str, Any]) -> None:
    """Give each path parameter the constraints of its URL converter."""
    for rule in current_app.url_map.iter_rules():
        schemas_by_name = {
            name: {"type": "string", "enum": choices.split(", ")}
            if converter == "any"
            else SCHEMAS_BY_CONVERTER.get(converter)
            for converter, choices, name in URL_VARIABLE.findall(rule.rule)
        }
        for operation in spec["paths"].get(URL_VARIABLE.sub(r"{\3}", rule.rule), {}).values():
            for parameter in operation.get("parameters", []):
                if parameter["in"] == "path":
                    parameter["schema"] = schemas_by_name[parameter["name"]]


def add_common_errors(operation: dict[str, Any]) -> None:
    errors = COMMON_ERRORS | (BODY_ERRORS if "requestBody" in operation else {})
    for status, description in errors.items():
        operation["responses"].setdefault(
            status, {"description": description, "content": ERROR_CONTENT}
        )


def complete_spec(spec: dict[str, Any]) -> dict[str, Any]:
    describe_path_parameters(spec)
    for operations in spec["paths"].values():
        for operation in operations.values():
            add_common_errors(operation)
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return flatten_schema_names(spec)
