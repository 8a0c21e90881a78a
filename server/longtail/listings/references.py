"""Resolves listings' references to a region's places and areas."""

from typing import Any

from longtail.content_files import LoadedRecord, LocalizedText
from longtail.extensions import db
from longtail.listings.records import VenueRecord
from longtail.places.models import Place
from longtail.regions.models import Area, Region
from longtail.regions.service import AreaIndex, list_areas


def require_place(region: Region, place_id: str, loaded: LoadedRecord[Any], field: str) -> Place:
    """Open-data places are refused, because a server without open data lacks them."""
    place = db.session.get(Place, place_id)
    if place is None or place.region_id != region.id or place.is_withdrawn or not place.is_curated:
        raise loaded.build_error(field, f"{place_id} is not a curated place of {region.id}")
    return place


def require_area(region: Region, area_id: str, loaded: LoadedRecord[Any], field: str) -> Area:
    area = db.session.get(Area, area_id)
    if area is None or area.region_id != region.id or area.is_withdrawn:
        raise loaded.build_error(field, f"{area_id} is not an area of {region.id}")
    return area


class VenueResolver:
    def __init__(self, region: Region) -> None:
        self._region = region
        self._area_index = AreaIndex(list_areas(region))

    def resolve_columns(
        self, venue: VenueRecord | None, loaded: LoadedRecord[Any]
    ) -> dict[str, Any]:
        """Return the columns of VenueListing. A venue outside the region has no area."""
        columns: dict[str, Any] = dict.fromkeys(["place_id", "area_id", "venue_name", "lat", "lng"])
        if venue is None:
            return columns
        if venue.place_id:
            place = require_place(self._region, venue.place_id, loaded, "venue.place_id")
            columns.update(
                place_id=place.id,
                area_id=place.area_id,
                venue_name=LocalizedText(en=place.name, th=place.name_th).to_translations(),
                lat=place.lat,
                lng=place.lng,
            )
        if venue.name:
            columns["venue_name"] = venue.name.to_translations()
        if venue.lat is not None and venue.lng is not None:
            area_id = self._area_index.find_area_id(venue.lat, venue.lng)
            columns.update(lat=venue.lat, lng=venue.lng, area_id=area_id)
        if venue.area_id:
            area = require_area(self._region, venue.area_id, loaded, "venue.area_id")
            columns["area_id"] = area.id
        return columns
