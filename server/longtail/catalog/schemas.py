from longtail.buses.schemas import BusLine
from longtail.day_passes.schemas import DayPass
from longtail.events.schemas import Event
from longtail.guides.schemas import Guide
from longtail.listings.schemas import WithdrawnListing
from longtail.localization import Language
from longtail.places.schemas import Place, WithdrawnPlace
from longtail.price_guide.schemas import PriceGuideItem
from longtail.regions.schemas import Area, Region
from longtail.schemas import ApiSchema
from longtail.trails.schemas import Trail
from longtail.videos.schemas import Cam, Video


class CatalogQuery(ApiSchema):
    language: Language = Language.ENGLISH


class Catalog(ApiSchema):
    """A region's public content. `places` is in recommended order."""

    region_id: str
    language: Language
    regions: list[Region]
    areas: list[Area]
    places: list[Place]
    withdrawn_places: list[WithdrawnPlace]
    events: list[Event] = []
    withdrawn_events: list[WithdrawnListing] = []
    day_passes: list[DayPass] = []
    withdrawn_day_passes: list[WithdrawnListing] = []
    trails: list[Trail] = []
    withdrawn_trails: list[WithdrawnListing] = []
    prices: list[PriceGuideItem] = []
    guides: list[Guide] = []
    videos: list[Video] = []
    cams: list[Cam] = []
    bus_lines: list[BusLine] = []
