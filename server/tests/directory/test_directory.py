from datetime import date

import pytest

from longtail.directory.entries import parse_hours
from longtail.directory.overpass import read_overpass_file
from tests.support.content import SOURCE, build_area, build_place
from tests.support.open_data import SHARED_OPEN_DATA, build_element, requires_shared_data


def list_places(content):
    return content.get_catalog()["places"]


def list_place_ids(content):
    return [place["id"] for place in list_places(content)]


def write_override(content, **values):
    content.write_records("phuket/directory-overrides.yaml", [{"id": "node/1", **values}])


def test_element_becomes_an_uncurated_place(open_data, content):
    tags = {"name": "บ้านริมเล", "name:en": "Baan Rim Lay", "cuisine": "thai;fish"}

    open_data.import_elements(build_element(123, website="example.com", **tags))

    assert list_places(content) == [
        {
            "id": "osm-n123",
            "areaId": "kata",
            "kind": "eat",
            "category": "restaurant",
            "name": "Baan Rim Lay",
            "nameTh": "บ้านริมเล",
            "cuisines": ["thai", "seafood"],
            "website": "https://example.com/",
            "lat": 7.82,
            "lng": 98.3,
        }
    ]


def test_hours_carry_their_source(open_data, content):
    open_data.import_elements(build_element(opening_hours="Mon-Sun 09.00-17.00"))

    [place] = list_places(content)
    assert place["hours"]["weekly"][0] == [[540, 1020]]
    expected_source = {"url": "https://www.openstreetmap.org/node/1", "date": "2026-11-15"}
    assert place["sources"] == {"hours": expected_source}


@pytest.mark.parametrize(
    ("tag", "value"),
    [("opening_hours", "when awake"), ("website", "javascript:alert(1)"), ("phone", "ask us")],
)
def test_unreadable_fact_stays_unknown(open_data, content, tag, value):
    open_data.import_elements(build_element(**{tag: value}))

    assert not {"hours", "sources", "website", "phone"} & list_places(content)[0].keys()


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": None},
        {"lat": 8.4},
        {"amenity": None, "tourism": "zoo"},
        {"opening_hours": "closed"},
    ],
)
def test_unnamed_distant_unmapped_or_closed_element_is_left_out(open_data, content, overrides):
    open_data.import_elements(build_element(**overrides))

    assert list_places(content) == []


def test_near_elements_of_one_name_are_merged_with_their_facts(open_data, content):
    duplicate = build_element(2, lat=7.821, name="BAAN RIM-LAY Restaurant", phone="076 330 000")

    open_data.import_elements(build_element(1), duplicate)

    [place] = list_places(content)
    assert (place["id"], place["phone"]) == ("osm-n1", "076 330 000")


def test_branches_of_a_chain_stay_separate(open_data, content):
    open_data.import_elements(build_element(1), build_element(2, lat=7.822))

    assert list_place_ids(content) == ["osm-n1", "osm-n2"]


def test_listed_entry_keeps_its_id_when_a_duplicate_appears(open_data, content):
    open_data.import_elements(build_element(2))

    open_data.import_elements(build_element(1), build_element(2))

    assert list_place_ids(content) == ["osm-n2"]


@pytest.mark.parametrize("overrides", [{"osm_id": "node/1"}, {"name": "Baan Rim Lay"}])
def test_curated_place_is_not_imported_again(open_data, content, overrides):
    content.import_places(build_place(**overrides))

    open_data.import_elements(build_element())

    assert list_place_ids(content) == ["kata-beach"]


def test_entry_that_an_editor_curates_is_withdrawn(open_data, content):
    open_data.import_elements(build_element())

    content.import_places(build_place(osm_id="node/1"))

    assert list_place_ids(content) == ["kata-beach"]


def test_entries_follow_the_curated_places(open_data, content):
    content.import_places(build_place(id="yanui-beach", priority=1))

    open_data.import_elements(build_element())

    assert list_place_ids(content) == ["yanui-beach", "osm-n1"]


def test_entry_missing_from_a_newer_file_is_withdrawn(open_data, content):
    open_data.import_elements(build_element())

    open_data.import_elements()

    assert content.get_catalog()["withdrawnPlaces"] == [{"id": "osm-n1", "name": "Baan Rim Lay"}]


def test_entry_of_a_removed_area_moves_to_the_area_that_contains_it(open_data, content):
    open_data.import_elements(build_element())
    content.write_records("phuket/areas.yaml", [build_area(id="kata-karon")])

    content.run_import()

    assert [place["areaId"] for place in list_places(content)] == ["kata-karon"]


def test_entry_outside_every_remaining_area_is_withdrawn(open_data, content):
    open_data.import_elements(build_element())
    boundary = [[[98.28, 7.88], [98.32, 7.88], [98.32, 7.91], [98.28, 7.91]]]
    content.write_records("phuket/areas.yaml", [build_area(id="patong", boundary=boundary)])

    content.run_import()

    assert content.get_catalog()["withdrawnPlaces"] == [{"id": "osm-n1", "name": "Baan Rim Lay"}]


def test_override_drops_an_entry(open_data, content):
    write_override(content, drop="closed")

    open_data.import_elements(build_element())

    assert list_places(content) == []


def test_override_corrects_an_entry(open_data, content):
    write_override(content, name="Rim Lay", category="bar", hours={"value": "24/7", **SOURCE})

    open_data.import_elements(build_element())

    [place] = list_places(content)
    assert (place["name"], place["category"]) == ("Rim Lay", "bar")
    assert place["sources"]["hours"]["url"] == SOURCE["source_url"]


@pytest.mark.parametrize("text", ['{"elements": [', '{"remark": "timed out", "elements": []}'])
def test_incomplete_file_changes_nothing(open_data, content, text):
    open_data.import_elements(build_element())
    (open_data.path / "places.json").write_text(text)

    result = open_data.run_import()

    assert "places.json" in result.output
    assert list_place_ids(content) == ["osm-n1"]


@requires_shared_data
def test_at_least_95_percent_of_real_opening_hours_parse():
    elements = read_overpass_file(SHARED_OPEN_DATA / "phuket/places.json").elements
    expressions = [item.tags["opening_hours"] for item in elements if "opening_hours" in item.tags]

    parsed_count = sum(bool(parse_hours(item, date(2027, 1, 10))) for item in expressions)

    assert parsed_count / len(expressions) >= 0.95
