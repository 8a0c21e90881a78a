from pydantic import Field

from longtail.schemas import ApiSchema


class Venue(ApiSchema):
    name: str
    place_id: str | None = None
    area_id: str | None = Field(default=None, description="Omitted outside the region.")
    lat: float | None = None
    lng: float | None = None


class WithdrawnListing(ApiSchema):
    """Names an event or day pass that a favourite may still refer to."""

    id: str
    title: str
