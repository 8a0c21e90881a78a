"""Files as editors' programs name and save them."""

import codecs
import json

import pytest

from longtail.content_files import ContentError, load_records
from longtail.content_paths import find_path, list_yaml_paths, read_text_file
from longtail.dictionary.tsv import read_rows
from longtail.directory.overpass import read_overpass_file
from longtail.directory.overrides import load_overrides
from longtail.gpx.parser import parse_gpx
from longtail.reviews.external import ExternalReviewRecord
from tests.support.content import build_place
from tests.support.images import build_image_bytes
from tests.support.listings import build_event
from tests.support.open_data import build_element
from tests.support.trails import build_gpx, build_track, build_trail, import_trails

COLUMNS = ("english", "thai")
TRACK = build_track((7.81, 98.3, "<ele>10</ele>"), (7.82, 98.3, "<ele>20</ele>"))


def encode_for_windows(text):
    return codecs.BOM_UTF8 + text.replace("\n", "\r\n").encode()


@pytest.fixture
def save_file(tmp_path):
    def write_windows_file(name, text):
        path = tmp_path / name
        path.write_bytes(encode_for_windows(text))
        return path

    return write_windows_file


@pytest.mark.parametrize(
    "text",
    [
        "english\tthai\nHello\tสวัสดี\n",
        "English \t THAI\nHello\tสวัสดี",
        "Sentences\t\nExported today\n\nenglish\tthai\nHello\tสวัสดี\n",
        "english\tthai\n\t\n\n Hello \tสวัสดี \n \n",
    ],
    ids=["plain", "header case", "title rows", "blank rows and spaces"],
)
def test_table_gives_the_clean_rows(save_file, text):
    assert list(read_rows(save_file("a.tsv", text), COLUMNS)) == [("Hello", "สวัสดี")]


@pytest.mark.parametrize(
    ("header", "expected_cause"),
    [("english,thai", "tabs between its names"), ("english\tthai\tThai", "repeated columns thai")],
)
def test_ambiguous_table_header_is_refused_with_its_cause(save_file, header, expected_cause):
    with pytest.raises(ContentError, match=expected_cause):
        list(read_rows(save_file("a.tsv", header), COLUMNS))


def test_override_ignores_letter_case_of_file_field_and_values(save_file):
    path = save_file("Directory-Overrides.YML", "\n- ID: Node/1\n\n  Drop: Animal show \n-\n")

    assert load_overrides(path.parent)["node/1"].drop == "animal_show"


def test_field_in_two_spellings_is_refused(save_file):
    path = save_file("directory-overrides.yaml", "- id: node/1\n  name: A\n  Name: B\n")

    with pytest.raises(ContentError, match="field name appears twice"):
        load_overrides(path.parent)


def test_outside_review_keeps_no_carriage_return(save_file):
    fields = "  Place ID: kata\n  Rating: 4\n  Published at: 2026-12-01\n"
    path = save_file("a.yaml", f"- id: r1\n{fields}  Text: |\n    Calm.\n    Clear.\n")

    [loaded] = load_records([path], ExternalReviewRecord)

    assert loaded.record.text == "Calm.\nClear."


def test_overpass_file_may_start_with_a_byte_order_mark(save_file):
    path = save_file("places.json", json.dumps({"elements": [build_element()]}, indent=2))

    assert read_overpass_file(path).elements[0].osm_id == "node/1"


def test_gpx_file_from_windows_gives_the_clean_route():
    data = build_gpx(TRACK, prologue='\n<?xml version="1.0" encoding="UTF-8"?>\n')

    assert parse_gpx(encode_for_windows(data.decode())) == parse_gpx(build_gpx(TRACK))


def test_text_in_another_encoding_is_refused_with_the_remedy(tmp_path):
    path = tmp_path / "beaches.th.md"
    path.write_bytes("ว่ายน้ำ".encode("tis-620"))

    with pytest.raises(ContentError, match="save it as UTF-8"):
        read_text_file(path)


def test_two_files_for_one_name_are_refused(save_file):
    save_file("events.yml", "")
    path = save_file("events.yaml", "")

    with pytest.raises(ContentError, match=r"events\.yaml and events\.yml"):
        find_path(path.parent, "events.yaml")


def test_hidden_files_are_not_content(save_file):
    save_file("._kata.yaml", "")
    path = save_file("Kata.YAML", "")

    assert list_yaml_paths(path.parent) == [path]


def test_renamed_listing_file_is_imported(content):
    content.write_records("phuket/Events.YML", [build_event()])

    content.run_import()

    assert [event["id"] for event in content.get_catalog()["events"]] == ["kata-market"]


def test_guide_from_windows_gives_the_clean_body(content):
    guide = {"id": "sea", "title": {"en": "Sea"}, "summary": {"en": "Flags"}}
    content.write_records("phuket/guides.yaml", [guide | {"topic": "Safety", "scene": "Beach"}])
    content.write_file("phuket/Guides/Sea.EN.MD", encode_for_windows("# Flags\n\nRed: stay out.\n"))

    content.run_import()

    assert content.get_catalog()["guides"][0]["body"] == "# Flags\n\nRed: stay out."


def test_trail_finds_its_gpx_file_in_another_letter_case(content):
    content.write_file("phuket/trails/kata hill.gpx", build_gpx(TRACK))

    import_trails(content, build_trail(waypoints=[], gpx_file="Kata Hill.GPX"))

    assert len(content.get_catalog()["trails"]) == 1


def test_credit_finds_its_photo_in_another_letter_case(content):
    content.write_file("phuket/photos/KATA.JPG", build_image_bytes((40, 30)))
    credit = {"File name": "kata.jpg", "Author": " Nok ", "Licence": "CC0"}

    content.import_places(build_place(photos=[credit]))

    assert content.get_catalog()["places"][0]["photos"][0]["author"] == "Nok"


def test_blank_dive_report_is_refused(content):
    content.run_import()
    options = ["--region=phuket", "--summary= ", "--credit=Editors"]

    result = content.run_command("weather", "publish-dive-report", *options)

    assert "must not be blank" in result.output
