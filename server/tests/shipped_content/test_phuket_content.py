"""Checks of the content that ships in `content/phuket`, as the catalog publishes it."""

from itertools import combinations

import pytest
from shapely.geometry import shape
from sqlalchemy import select

from longtail.extensions import db
from longtail.places.enums import Category, Cuisine, Kind
from longtail.regions.models import Area

DIRECTORY_ONLY_CATEGORIES = {Category.HEALTH, Category.SERVICE}
THAI_CHARACTERS = {chr(code_point) for code_point in range(0x0E01, 0x0E5C)}


@pytest.fixture
def places(shipped_catalogs):
    return shipped_catalogs["en"]["places"]


def has_thai_text(text):
    return not THAI_CHARACTERS.isdisjoint(text)


def test_at_least_200_places_are_published(places):
    assert len(places) >= 200


def test_at_least_14_areas_have_places(places):
    assert len({place["areaId"] for place in places}) >= 14


def test_every_kind_has_a_place(places):
    assert {place["kind"] for place in places} == set(Kind)


def test_every_curated_category_has_a_place(places):
    assert {place["category"] for place in places} >= set(Category) - DIRECTORY_ONLY_CATEGORIES


def test_every_cuisine_has_a_place(places):
    assert {cuisine for place in places for cuisine in place.get("cuisines", [])} == set(Cuisine)


def test_kata_has_at_least_4_cafes(places):
    categories_in_kata = [place["category"] for place in places if place["areaId"] == "kata"]

    assert categories_in_kata.count(Category.CAFE) >= 4


def test_every_beach_has_a_monsoon_exposure(places):
    beaches = [place for place in places if place["category"] == Category.BEACH]

    assert [beach["id"] for beach in beaches if "monsoonExposure" not in beach] == []


def test_every_description_and_tip_is_translated_into_thai(shipped_catalogs):
    untranslated_fields = [
        (place["id"], field)
        for place in shipped_catalogs["th"]["places"]
        for field in ("description", "tip")
        if field in place and not has_thai_text(place[field])
    ]

    assert untranslated_fields == []


def test_every_area_tagline_is_translated_into_thai(shipped_catalogs):
    areas = shipped_catalogs["th"]["areas"]

    assert [area["id"] for area in areas if not has_thai_text(area["tagline"])] == []


def test_areas_do_not_overlap(app):
    with app.app_context():
        boundaries = {area.id: shape(area.boundary) for area in db.session.scalars(select(Area))}

    overlapping_pairs = [
        (first_id, second_id)
        for first_id, second_id in combinations(boundaries, 2)
        if boundaries[first_id].intersection(boundaries[second_id]).area > 0
    ]

    assert overlapping_pairs == []
