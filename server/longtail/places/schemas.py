from pydantic import Field

from longtail.hours import Hours
from longtail.photos.schemas import Photo
from longtail.places.enums import Category, Cuisine, DressCode, Kind, MonsoonExposure, TimeOfDay
from longtail.regions.models import Scene
from longtail.schemas import ApiSchema


class Source(ApiSchema):
    url: str
    date: str = Field(description="YYYY-MM-DD, or YYYY-MM when the source gives no day.")


class PlaceSources(ApiSchema):
    hours: Source | None = None
    price_level: Source | None = None
    entry_fee: Source | None = None
    minimum_age: Source | None = None
    season: Source | None = None


class Place(ApiSchema):
    """A field that is unknown, empty or false is omitted."""

    id: str
    area_id: str
    kind: Kind
    category: Category
    name: str
    lat: float
    lng: float
    name_th: str | None = None
    aliases: list[str] | None = None
    is_curated: bool | None = None
    priority: int | None = Field(default=None, description="Editors' ranking, 1 to 5 (highest).")
    cuisines: list[Cuisine] | None = None
    scene: Scene | None = Field(default=None, description="Overrides the category's illustration.")
    description: str | None = None
    tip: str | None = None
    phone: str | None = None
    website: str | None = None
    hours: Hours | None = None
    price_level: int | None = None
    foreigner_fee_thb: int | None = None
    thai_fee_thb: int | None = None
    minimum_age: int | None = None
    season_months: list[int] | None = Field(default=None, description="Open months, 1 to 12.")
    sources: PlaceSources | None = None
    visit_minutes: int | None = None
    best_times: list[TimeOfDay] | None = None
    dress_code: DressCode | None = None
    is_boat_only: bool | None = None
    monsoon_exposure: MonsoonExposure | None = None
    photos: list[Photo] | None = None


class WithdrawnPlace(ApiSchema):
    """Names a place that members' records may still refer to."""

    id: str
    name: str
    name_th: str | None = None
