"""Reading and validating editors' YAML files. Every error names its file, record and field."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    HttpUrl,
    ValidationError,
    model_validator,
)
from ruamel.yaml import YAML
from ruamel.yaml.error import YAMLError

from longtail.schemas import Slug


class ContentError(Exception):
    """Invalid content. The message has one line per problem."""


def normalize_choice(value: Any) -> Any:
    """Accept `Beach club` and `beach-club` for `beach_club`."""
    if isinstance(value, str):
        return "_".join(value.lower().replace("-", " ").split())
    return value


def normalize_source_date(value: Any) -> str:
    text = str(value).strip()
    is_month = len(text) == len("YYYY-MM")
    try:
        parsed_date = date.fromisoformat(f"{text}-01" if is_month else text)
    except ValueError:
        raise ValueError(f"expected YYYY-MM-DD or YYYY-MM, got {text!r}") from None
    return text if is_month else parsed_date.isoformat()


ChoiceT = TypeVar("ChoiceT")
Choice = Annotated[ChoiceT, BeforeValidator(normalize_choice)]
WebUrl = Annotated[str, AfterValidator(lambda value: str(HttpUrl(value)))]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class ContentSchema(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, str_min_length=1)

    @model_validator(mode="before")
    @classmethod
    def normalize_field_names(cls, data: Any) -> Any:
        """Accept `Name TH` for `name_th`."""
        if not isinstance(data, dict):
            return data
        values_by_name = {}
        for key, value in data.items():
            name = normalize_choice(key)
            if name in values_by_name:
                raise ValueError(f"field {name} appears twice, once as {key!r}")
            values_by_name[name] = value
        return values_by_name


class ContentRecord(ContentSchema):
    id: Slug


class LocalizedText(ContentSchema):
    en: str
    th: str | None = None

    def to_translations(self) -> dict[str, str]:
        return self.model_dump(exclude_none=True)


class SourcedFact(ContentSchema):
    """A fact that can go stale, with the page that stated it and that page's date."""

    source_url: WebUrl
    # The sources of some facts give only a month, written `2026-10`.
    source_date: Annotated[str, BeforeValidator(normalize_source_date)]


RecordT = TypeVar("RecordT", bound=ContentRecord)


@dataclass(frozen=True)
class LoadedRecord(Generic[RecordT]):
    path: Path
    record: RecordT

    def build_error(self, field: str, message: str) -> ContentError:
        return ContentError(f"{self.path}: record {self.record.id}: field {field}: {message}")


def read_yaml_list(path: Path) -> list[Any]:
    try:
        document = YAML(typ="safe").load(path)
    except (OSError, ValueError, YAMLError) as error:
        raise ContentError(f"{path}: {' '.join(str(error).split())}") from error
    if document is None:
        return []
    if not isinstance(document, list):
        raise ContentError(f"{path}: expected a list of records, each starting with '- id:'")
    return [item for item in document if item is not None]


def load_records(paths: Iterable[Path], schema: type[RecordT]) -> list[LoadedRecord[RecordT]]:
    """Validate every record of `paths`, reporting all problems at once. Ids must be unique."""
    loaded_by_id: dict[str, LoadedRecord[RecordT]] = {}
    problems = []
    for path in sorted(paths):
        for number, item in enumerate(read_yaml_list(path), start=1):
            try:
                loaded = LoadedRecord(path, schema.model_validate(item))
            except ValidationError as error:
                label = item.get("id", number) if isinstance(item, dict) else number
                for problem in error.errors():
                    field = ".".join(str(part) for part in problem["loc"]) or "(record)"
                    problems.append(f"{path}: record {label}: field {field}: {problem['msg']}")
                continue
            first = loaded_by_id.setdefault(loaded.record.id, loaded)
            if first is not loaded:
                problems.append(str(loaded.build_error("id", f"already used in {first.path}")))
    if problems:
        raise ContentError("\n".join(problems))
    return list(loaded_by_id.values())
