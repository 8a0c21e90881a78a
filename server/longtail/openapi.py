"""Post-processing of the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

NESTED_REFERENCE = re.compile(r'(?<=#/components/schemas/)[\w.]+\.(?=\w+")')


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
