"""Base class and field types of the API's request and response schemas."""

from typing import Annotated, Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import from_json, to_json
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.routing import BaseConverter

# The return value of a route that answers 204.
NO_CONTENT = ""
# Commas and opening brackets bound the memory of a parsed body. The largest ride has 1,200,000.
MAX_JSON_TOKEN_COUNT = 1_300_000
SLUG_PATTERN = r"[a-z0-9][a-z0-9-]{0,79}"

Slug = Annotated[str, StringConstraints(pattern=f"^{SLUG_PATTERN}$")]
# Excludes control characters; PostgreSQL cannot store NUL.
SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, pattern=r"^[^\x00-\x1f\x7f]+$")
]
# Allows tabs and line breaks, and no other control character.
MULTILINE_PATTERN = r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$"
OptionalMultilineText = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=MULTILINE_PATTERN)
]
MultilineText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, pattern=MULTILINE_PATTERN)
]


class ApiSchema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class SlugConverter(BaseConverter):
    """URL converter `slug`: matches the identifiers of curated content."""

    regex = SLUG_PATTERN


class StrictJsonProvider(DefaultJSONProvider):
    """Refuses NaN, unpaired surrogates and nesting beyond 200 levels as malformed JSON."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        data = s.encode() if isinstance(s, str) else s
        if sum(data.count(token) for token in (b",", b"[", b"{")) > MAX_JSON_TOKEN_COUNT:
            raise RequestEntityTooLarge
        return from_json(data, allow_inf_nan=False)

    def response(self, body: Any) -> Response:
        """Encodes several times faster than the standard library."""
        return Response(to_json(body), mimetype=self.mimetype)
