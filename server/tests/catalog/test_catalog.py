import gzip

import pytest

from longtail.catalog import cache
from longtail.catalog.tasks import refresh_catalogs
from longtail.extensions import db
from longtail.places.models import Place
from tests.support.content import build_place, build_region

CATALOG_URL = "/api/v1/regions/phuket/catalog"


@pytest.fixture(autouse=True)
def import_places(content):
    content.import_places(build_place(tip={"en": "Come early."}))


def test_text_is_in_the_requested_language(content):
    assert content.get_catalog("th")["places"][0]["description"] == "หาดทรายโค้ง"


def test_untranslated_text_falls_back_to_english(content):
    assert content.get_catalog("th")["places"][0]["tip"] == "Come early."


def test_language_without_content_shares_the_english_snapshot(client):
    english_etag = client.get(CATALOG_URL).headers["ETag"]

    response = client.get(f"{CATALOG_URL}?language=ru", headers={"If-None-Match": english_etag})

    assert response.status_code == 304


def test_unknown_facts_are_omitted(content):
    assert not {"hours", "priceLevel", "sources"} & content.get_catalog()["places"][0].keys()


def test_places_are_ordered_by_priority(content):
    content.import_places(build_place(id="a", priority=1), build_place(id="b", priority=5))

    assert [place["id"] for place in content.get_catalog()["places"]] == ["b", "a"]


def test_body_is_gzipped_when_accepted(client):
    response = client.get(CATALOG_URL, headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data) == client.get(CATALOG_URL).data


def test_current_etag_gets_not_modified(client):
    etag = client.get(CATALOG_URL).headers["ETag"]

    assert client.get(CATALOG_URL, headers={"If-None-Match": etag}).status_code == 304


def test_cached_snapshot_is_replaced_after_the_revalidation_interval(app, client, monkeypatch):
    monkeypatch.setattr(cache, "REVALIDATION_INTERVAL_S", 0)
    etag = client.get(CATALOG_URL).headers["ETag"]
    with app.app_context():
        db.session.get(Place, "kata-beach").name = "Kata Yai"
        db.session.commit()
        refresh_catalogs()

    response = client.get(CATALOG_URL, headers={"If-None-Match": etag})

    assert response.json["places"][0]["name"] == "Kata Yai"


def test_coming_soon_region_has_no_catalog(client, content):
    regions = [build_region(), build_region(id="krabi", status="coming_soon")]
    content.write_records("regions.yaml", regions)
    content.run_import()

    assert client.get("/api/v1/regions/krabi/catalog").status_code == 404


def test_unsupported_language_is_rejected(client):
    assert list(client.get(f"{CATALOG_URL}?language=xx").json["fields"]) == ["language"]
