"""The format of an Overpass API response to `out center`."""

from datetime import datetime
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ValidationError

from longtail.content_files import ContentError, Latitude, Longitude
from longtail.content_paths import read_text_file


class Centre(BaseModel):
    lat: Latitude
    lon: Longitude


class Element(BaseModel):
    type: Literal["node", "way", "relation"]
    id: int
    lat: Latitude | None = None
    lon: Longitude | None = None
    center: Centre | None = None
    tags: dict[str, str] = {}

    @property
    def osm_id(self) -> str:
        return f"{self.type}/{self.id}"

    @property
    def position(self) -> Centre | None:
        if self.lat is None or self.lon is None:
            return self.center
        return Centre(lat=self.lat, lon=self.lon)


class Metadata(BaseModel):
    timestamp_osm_base: datetime | None = None


class OverpassResponse(BaseModel):
    osm3s: Metadata = Metadata()
    # Overpass reports a timeout here, with status 200 and only some of the elements.
    remark: str | None = None
    elements: list[Element]


def read_overpass_file(path: Path) -> OverpassResponse:
    try:
        response = OverpassResponse.model_validate_json(read_text_file(path))
    except ValidationError as error:
        problem = error.errors()[0]
        field = ".".join(map(str, problem["loc"])) or "(document)"
        raise ContentError(f"{path}: field {field}: {problem['msg']}") from error
    if response.remark:
        raise ContentError(f"{path}: incomplete response: {response.remark}")
    return response
