import hashlib
import json
from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import text

from longtail.extensions import db
from longtail.packs.manifest import Manifest
from longtail.packs.tasks import build_outdated_packs
from tests.support.content import build_place
from tests.support.images import build_image_bytes

AREA_PACK = {
    "id": "kata-centre",
    "name": {"en": "Kata", "th": "กะตะ"},
    "bbox": [98.3, 7.82, 98.3001, 7.8201],
}
CREDIT = {"author": "A. Photographer", "licence": "CC BY 4.0"}


def list_packs(client, language="en"):
    headers = {"Accept-Language": language}
    return client.get("/api/v1/regions/phuket/packs", headers=headers).json["items"]


def open_archive(client, pack):
    return ZipFile(BytesIO(client.get(pack["url"]).data))


def import_area_pack(content, **overrides):
    content.write_records("phuket/packs.yaml", [AREA_PACK | overrides])
    return content.run_import()


@pytest.fixture
def build_pack(open_data, content, client):
    def build_and_get(pack_id="phuket-base"):
        content.run_command("packs", "build", pack_id)
        return next(pack for pack in list_packs(client) if pack["id"] == pack_id)

    return build_and_get


def test_pack_is_not_listed_before_it_is_built(open_data, client):
    assert list_packs(client) == []


def test_job_builds_every_pack_and_the_base_is_listed_first(open_data, content, client):
    import_area_pack(content)

    build_outdated_packs()

    packs = list_packs(client, "th")
    assert [(pack["kind"], pack["name"]) for pack in packs] == [("base", "ภูเก็ต"), ("area", "กะตะ")]


def test_import_queues_a_build_on_the_map_queue(open_data, app):
    query = """
        SELECT name, payload FROM kombu_message message
        JOIN kombu_queue queue ON queue.id = queue_id ORDER BY message.id DESC LIMIT 2
    """
    with app.app_context():
        queue_name, payload = db.session.execute(text(query)).all()[1]

    assert (queue_name, json.loads(payload)["headers"]["task"]) == (
        "maps",
        build_outdated_packs.name,
    )


def test_listed_checksum_and_sizes_describe_the_archive(build_pack, client):
    pack = build_pack()

    data = client.get(pack["url"]).data
    assert (hashlib.sha256(data).hexdigest(), len(data)) == (pack["sha256"], pack["sizeBytes"])
    entries = ZipFile(BytesIO(data)).infolist()
    assert sum(entry.file_size for entry in entries) == pack["unpackedSizeBytes"]


def test_area_pack_holds_the_light_tiles_of_every_zoom(build_pack, content, client):
    import_area_pack(content)

    archive = open_archive(client, build_pack("kata-centre"))

    names = archive.namelist()
    assert [int(name.split("/")[1]) for name in names] == list(range(8, 17))
    tile_url = f"/api/v1/{names[-1].replace('tiles', 'tiles/light')}.png"
    assert archive.read(names[-1]) == client.get(tile_url).data


def test_base_pack_holds_only_the_cover_of_a_place(build_pack, content, client):
    content.write_file("phuket/photos/1.jpg", build_image_bytes((40, 30)))
    content.write_file("phuket/photos/2.jpg", build_image_bytes((30, 40)))
    credits = [CREDIT | {"file_name": name} for name in ("1.jpg", "2.jpg")]
    content.import_places(build_place(photos=credits))

    names = open_archive(client, build_pack()).namelist()

    cover_url = content.get_catalog()["places"][0]["photos"][0]["thumbnailUrl"]
    assert [f"/api/v1/{name}" for name in names if name.startswith("photos/")] == [cover_url]


def test_base_pack_holds_the_walking_graph(build_pack, open_data, client):
    open_data.import_basemap()

    archive = open_archive(client, build_pack())

    expected_data = client.get("/api/v1/regions/phuket/walking-graph").data
    assert archive.read("walking-graph.json") == expected_data


def test_version_rises_when_the_content_changes(build_pack, open_data):
    build_pack()
    open_data.import_basemap()

    assert build_pack()["version"] == 2


def test_version_stays_when_a_change_does_not_reach_the_archive(build_pack, content):
    content.import_places(build_place(category="restaurant"))
    first_pack = build_pack()
    # A restaurant is labelled only above the base pack's highest zoom.
    content.import_places(build_place(category="restaurant", name="Renamed"))

    assert build_pack() == first_pack


def test_missing_archive_is_rebuilt_with_the_same_version(build_pack, client, settings):
    first_pack = build_pack()
    (settings.media_directory / "packs" / f"{first_pack['sha256']}.zip").unlink()

    assert build_pack() == first_pack
    assert client.get(first_pack["url"]).status_code == 200


def test_interrupted_build_keeps_the_previous_version_until_the_next_run(
    build_pack, open_data, client, monkeypatch
):
    def fail_midway(manifest):
        yield "tiles/8/0/0", b"partial"
        raise OSError("No space left on device")

    first_pack = build_pack()
    open_data.import_basemap()
    with monkeypatch.context() as patch:
        patch.setattr(Manifest, "generate_entries", fail_midway)
        build_outdated_packs()
    packs_after_failure = list_packs(client)

    build_outdated_packs()

    assert packs_after_failure == [first_pack]
    assert list_packs(client)[0]["version"] == 2


def test_pack_removed_from_the_content_is_not_listed(build_pack, content, client):
    import_area_pack(content)
    build_pack("kata-centre")

    content.write_records("phuket/packs.yaml", [])
    content.run_import()

    assert list_packs(client) == []


@pytest.mark.parametrize("bbox", [[98.31, 7.8, 98.3, 7.81], [99, 7.8, 99.01, 7.81], [90, 0, 99, 9]])
def test_invalid_bbox_fails_the_import(open_data, content, bbox):
    assert "record kata-centre: field bbox" in import_area_pack(content, bbox=bbox).output


def test_building_an_unknown_pack_fails(open_data, content):
    assert content.run_command("packs", "build", "atlantis").exit_code == 1
