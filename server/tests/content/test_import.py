import pytest

from longtail.catalog.tasks import refresh_catalogs
from longtail.extensions import db
from longtail.places.models import Place
from tests.support.content import SOURCE, build_area, build_place

PLACES_PATH = "phuket/places/kata.yaml"


def test_place_is_assigned_to_the_area_that_contains_it(content):
    content.import_places(build_place())

    assert content.get_catalog()["places"][0]["areaId"] == "kata"


def test_fact_is_published_with_its_source(content):
    content.import_places(build_place(entry_fee={"foreigner_thb": 0, **SOURCE}))

    place = content.get_catalog()["places"][0]

    assert place["foreignerFeeThb"] == 0
    assert place["sources"] == {"entryFee": {"url": SOURCE["source_url"], "date": "2026-10-15"}}


def test_repeated_import_changes_nothing(app, client, content):
    def read_state():
        with app.app_context():
            updated_at = db.session.get(Place, "kata-beach").updated_at
        return updated_at, client.get("/api/v1/regions/phuket/catalog").headers["ETag"]

    content.import_places(build_place(hours={"value": "09:00-17:00", **SOURCE}))
    expected_state = read_state()

    content.run_import()

    assert read_state() == expected_state


def test_failed_import_leaves_the_previous_content(content):
    content.import_places(build_place())
    expected_catalog = content.get_catalog()
    content.write_records("phuket/areas.yaml", [build_area(name="Renamed")])

    content.import_places(build_place(name="Renamed"), build_place(id="at-sea", lat=5))
    with content.app.app_context():
        refresh_catalogs()

    assert content.get_catalog() == expected_catalog


def test_removed_place_is_published_as_withdrawn(content):
    content.import_places(build_place())

    content.import_places()

    catalog = content.get_catalog()
    assert catalog["places"] == []
    assert catalog["withdrawnPlaces"] == [{"id": "kata-beach", "name": "Kata Beach"}]


def test_withdrawn_place_returns_when_listed_again(content):
    content.import_places(build_place())
    content.import_places()

    content.import_places(build_place())

    assert [place["id"] for place in content.get_catalog()["places"]] == ["kata-beach"]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"category": "casino"}, "category"),
        ({"hours": {"value": "most days", **SOURCE}}, "hours.value"),
        ({"price_level": {"value": 2}}, "price_level.source_url"),
        (
            {"price_level": {"value": 2, **SOURCE, "source_date": "01/02/2026"}},
            "price_level.source_date",
        ),
        ({"website": "javascript:alert(1)"}, "website"),
        ({"opening_hours": "24/7"}, "opening_hours"),
        ({"lat": 5.0}, "lat"),
    ],
)
def test_error_names_file_record_and_field(content, overrides, expected_field):
    result = content.import_places(build_place(**overrides))

    assert result.exit_code == 1
    assert f"kata.yaml: record kata-beach: field {expected_field}" in result.output


def test_duplicate_id_is_rejected(content):
    assert "field id: already used" in content.import_places(build_place(), build_place()).output


def test_duplicate_key_is_rejected(content):
    content.write_file(PLACES_PATH, b"- id: a\n  name: A\n  name: B\n")

    assert 'duplicate key "name"' in content.run_import().output


def test_syntax_error_names_file_and_line(content):
    content.write_file(PLACES_PATH, b"- id: a\n  name: [unclosed\n")

    assert 'kata.yaml", line 2' in content.run_import().output


def test_choices_ignore_case_and_separators(content):
    content.import_places(build_place(category=" Beach Club", cuisines=["Street-Food"]))

    place = content.get_catalog()["places"][0]

    assert (place["category"], place["cuisines"]) == ("beach_club", ["street_food"])


def test_file_saved_on_windows_gives_the_same_catalog(content):
    content.import_places(build_place())
    expected_catalog = content.get_catalog()
    text = (content.path / PLACES_PATH).read_text()
    content.write_file(PLACES_PATH, f"\n{text}\n\n".replace("\n", "\r\n").encode("utf-8-sig"))

    assert content.run_import().exit_code == 0
    assert content.get_catalog() == expected_catalog


def test_self_intersecting_boundary_is_rejected(content):
    bow_tie = [[[98.0, 7.0], [99.0, 8.0], [99.0, 7.0], [98.0, 8.0]]]
    content.write_records("phuket/areas.yaml", [build_area(boundary=bow_tie)])

    assert "record kata: field boundary" in content.run_import().output
