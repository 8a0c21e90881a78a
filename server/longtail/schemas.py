"""Base class and field types of the API's request and response schemas."""

from typing import Annotated, Any

from flask.json.provider import DefaultJSONProvider
from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import from_json
from werkzeug.routing import BaseConverter

# The return value of a route that answers 204.
NO_CONTENT = ""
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
        return from_json(s, allow_inf_nan=False)
