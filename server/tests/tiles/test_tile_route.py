import os

import pytest

from longtail.geodata.mercator import list_tiles
from longtail.tiles import cache, service
from tests.support.content import build_place, build_region
from tests.support.images import open_image
from tests.support.open_data import MAP_BBOX

TILE = list_tiles((98.3, 7.81, 98.3001, 7.8101), range(15, 16))[0]
TILE_URL = f"/api/v1/tiles/light/15/{TILE.x}/{TILE.y}.png"


def list_cached_paths(settings):
    return list((settings.media_directory / "tiles").rglob("*.png"))


def test_tile_is_a_512_px_png(open_data, client):
    image = open_image(client.get(TILE_URL))

    assert (image.format, image.size) == ("PNG", (512, 512))


@pytest.mark.parametrize(
    "path",
    [
        f"sepia/15/{TILE.x}/{TILE.y}",
        f"light/7/{TILE.x >> 8}/{TILE.y >> 8}",
        f"light/18/{TILE.x << 3}/{TILE.y << 3}",
        f"light/15/{TILE.x + 10}/{TILE.y}",
        f"light/{10**30}/0/0",
        f"light/15/{10**30}/-1",
    ],
)
def test_tile_outside_the_styles_zooms_or_region_is_refused(open_data, client, path):
    assert client.get(f"/api/v1/tiles/{path}.png").json["code"] == "not_found"


def test_region_that_is_not_live_has_no_tiles(open_data, content, client):
    content.write_records("regions.yaml", [build_region(bbox=MAP_BBOX, status="coming_soon")])
    content.run_import()

    assert client.get(TILE_URL).status_code == 404


def test_second_request_is_served_from_disk(open_data, client, settings):
    client.get(TILE_URL)
    [path] = list_cached_paths(settings)
    path.write_bytes(b"cached")

    assert client.get(TILE_URL).data == b"cached"


def test_unchanged_tile_is_not_sent_again(open_data, client):
    etag = client.get(TILE_URL).headers["ETag"]

    assert client.get(TILE_URL, headers={"If-None-Match": etag}).status_code == 304


def test_new_open_data_changes_the_tile_version(open_data, client):
    etag = client.get(TILE_URL).headers["ETag"]

    open_data.import_basemap()

    assert client.get(TILE_URL, headers={"If-None-Match": etag}).status_code == 200


def test_content_import_keeps_the_basemap(open_data, content, client):
    open_data.import_basemap()
    etag = client.get(TILE_URL).headers["ETag"]

    content.run_import()

    assert client.get(TILE_URL).headers["ETag"] == etag


def test_tiles_of_outdated_content_are_deleted(open_data, content, app, client, settings):
    client.get(TILE_URL)
    content.import_places(build_place())

    with app.app_context():
        service.delete_outdated_files()

    assert list_cached_paths(settings) == []


def test_cache_over_its_limit_loses_its_oldest_tiles(tmp_path, monkeypatch):
    monkeypatch.setattr(cache, "MAX_CACHE_BYTE_COUNT", 2 * cache.MIN_FILE_BYTE_COUNT)
    (tmp_path / "current").mkdir()
    for modified_at_s in (1, 2, 3):
        path = tmp_path / "current" / f"{modified_at_s}.png"
        path.touch()
        os.utime(path, (modified_at_s, modified_at_s))

    cache.prune_cache(tmp_path, {"current"})

    assert {path.name for path in tmp_path.rglob("*.png")} == {"2.png", "3.png"}


@pytest.mark.parametrize("file_name", ["basemap.pmtiles", "elevation.tif"])
def test_corrupt_file_fails_the_import_with_its_name(open_data, file_name):
    open_data.import_basemap()
    (open_data.path / file_name).write_bytes(b"not a map")

    result = open_data.run_import()

    assert result.exit_code == 1
    assert file_name in result.output


def test_catalog_gives_the_extent_of_the_map(open_data, content):
    assert content.get_catalog()["regions"][0]["bbox"] == MAP_BBOX
