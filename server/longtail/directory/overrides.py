"""The format of `content/<region>/directory-overrides.yaml`."""

from pathlib import Path
from typing import Literal, Self

from pydantic import model_validator

from longtail.content_files import Choice, ContentRecord, Latitude, Longitude, load_records
from longtail.content_paths import find_optional_paths
from longtail.places.enums import Category
from longtail.places.records import HoursFact, OsmId

DropReason = Literal["closed", "junk", "duplicate", "adult", "animal_show", "restricted"]


class OverrideRecord(ContentRecord):
    id: OsmId
    drop: Choice[DropReason] | None = None
    name: str | None = None
    name_th: str | None = None
    category: Choice[Category] | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    hours: HoursFact | None = None

    @model_validator(mode="after")
    def validate_effect(self) -> Self:
        if self.model_fields_set == {"id"}:
            raise ValueError("expected `drop` or a field to correct")
        return self


def load_overrides(region_directory: Path) -> dict[str, OverrideRecord]:
    """Return the overrides by OpenStreetMap id."""
    loaded_overrides = load_records(
        find_optional_paths(region_directory, "directory-overrides.yaml"), OverrideRecord
    )
    return {loaded.record.id: loaded.record for loaded in loaded_overrides}
