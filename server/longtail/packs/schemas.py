from pydantic import Field

from longtail.packs.models import PackKind
from longtail.schemas import ApiSchema


class MapPack(ApiSchema):
    id: str
    kind: PackKind
    name: str
    bbox: list[float] = Field(description="West, south, east, north.")
    min_zoom: int
    max_zoom: int
    size_bytes: int
    unpacked_size_bytes: int
    version: int = Field(description="Rises when the archive's content changes.")
    sha256: str
    url: str = Field(description="Path of the ZIP archive on this server.")


class MapPackList(ApiSchema):
    items: list[MapPack]
