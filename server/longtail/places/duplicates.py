"""Recognises records that describe the same place."""

import math
import re
import unicodedata
from collections import defaultdict
from typing import Generic, Protocol, TypeVar

from sqlalchemy import select

from longtail.extensions import db
from longtail.places.enums import Category, Kind
from longtail.places.models import Place
from longtail.places.service import list_curated_places
from longtail.regions.models import Region

METRES_PER_DEGREE = 111_320
MAX_DISTANCE_M = 150
# Sources place these anywhere on their extent.
EXTENSIVE_CATEGORIES = {Category.BEACH, Category.ISLAND, Category.NATURE, Category.VIEWPOINT}
MAX_EXTENSIVE_DISTANCE_M = 2000
MAX_CURATED_DISTANCE_M = 400
# "The Boathouse Restaurant" and "Boathouse Phuket" are one name, if both are places to eat.
GENERIC_WORDS = re.compile(
    r"\b(the|and|at|phuket|restaurant|hotel|resort|spa|cafe|coffee|bar|guest ?house)\b|^ร้าน"
)


class UnsavedPlace(Protocol):
    osm_id: str
    name: str
    name_th: str | None
    aliases: list[str]
    category: Category
    lat: float
    lng: float


# A stored place, or a directory entry that is about to become one.
Listing = Place | UnsavedPlace
ListingT = TypeVar("ListingT", bound=Listing)


def remove_punctuation(text: str) -> str:
    # Thai vowel signs are marks, which `\w` does not match.
    return re.sub(r"[^\w\u0e01-\u0e4e]", "", text)


def build_name_keys(listing: Listing) -> list[tuple[Kind | None, str]]:
    """A full name matches in any category; one without its generic words only within a kind."""
    keys: list[tuple[Kind | None, str]] = []
    for name in (listing.name, listing.name_th or "", *listing.aliases):
        text = re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", name.casefold()))
        keys.append((None, remove_punctuation(text)))
        keys.append((listing.category.kind, remove_punctuation(GENERIC_WORDS.sub("", text))))
    return [key for key in keys if key[1]]


def measure_distance_m(first: Listing, second: Listing) -> float:
    east_degrees = (first.lng - second.lng) * math.cos(math.radians(first.lat))
    return math.hypot(east_degrees, first.lat - second.lat) * METRES_PER_DEGREE


class DuplicateIndex(Generic[ListingT]):
    def __init__(self, max_distance_m: float = MAX_DISTANCE_M) -> None:
        self._max_distance_m = max_distance_m
        self._listings_by_osm_id: dict[str | None, ListingT] = {}
        self._listings_by_key: dict[tuple[Kind | None, str], list[ListingT]] = defaultdict(list)

    def add_listing(self, listing: ListingT) -> None:
        if listing.osm_id:
            self._listings_by_osm_id[listing.osm_id] = listing
        for key in set(build_name_keys(listing)):
            self._listings_by_key[key].append(listing)

    def is_near(self, first: Listing, second: Listing) -> bool:
        categories = {first.category, second.category}
        is_extensive = bool(categories & EXTENSIVE_CATEGORIES) and all(
            category.kind is Kind.DO for category in categories
        )
        max_distance_m = MAX_EXTENSIVE_DISTANCE_M if is_extensive else self._max_distance_m
        return measure_distance_m(first, second) <= max_distance_m

    def find_duplicate(self, listing: Listing) -> ListingT | None:
        """Return the listing with the same OpenStreetMap id, or a near one of the same name."""
        if listing.osm_id in self._listings_by_osm_id:
            return self._listings_by_osm_id[listing.osm_id]
        for key in build_name_keys(listing):
            for candidate in self._listings_by_key.get(key, []):
                if self.is_near(listing, candidate):
                    return candidate
        return None


def build_curated_index(region: Region) -> DuplicateIndex[Place]:
    index = DuplicateIndex[Place](MAX_CURATED_DISTANCE_M)
    for place in list_curated_places(region):
        index.add_listing(place)
    return index


def withdraw_curated_duplicates(region: Region) -> None:
    """Withdraw the directory entries that a curated place now describes."""
    index = build_curated_index(region)
    statement = select(Place).filter_by(region_id=region.id, is_curated=False, is_withdrawn=False)
    for place in db.session.scalars(statement):
        if index.find_duplicate(place):
            place.is_withdrawn = True
