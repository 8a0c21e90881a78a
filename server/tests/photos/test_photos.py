import pytest

from tests.support.content import build_place
from tests.support.images import build_image_bytes, open_image

CREDIT = {"file_name": "kata-1.jpg", "author": "A. Photographer", "licence": "CC BY 4.0"}


def get_photos(content):
    return content.get_catalog()["places"][0].get("photos", [])


@pytest.fixture
def import_linked_photos(content, httpserver):
    def import_photos(*file_names):
        credits = [
            CREDIT | {"file_name": name, "image_url": httpserver.url_for(f"/{name}")}
            for name in file_names
        ]
        content.import_places(build_place(photos=credits))

    return import_photos


def test_credit_without_an_image_is_not_published(content):
    content.import_places(build_place(photos=[CREDIT]))

    assert get_photos(content) == []


def test_editors_own_file_is_served_in_two_sizes(content, client):
    content.write_file("phuket/photos/kata-1.jpg", build_image_bytes((1600, 1200)))

    content.import_places(build_place(photos=[CREDIT]))

    [photo] = get_photos(content)
    assert open_image(client.get(photo["url"])).size == (1280, 960)
    assert open_image(client.get(photo["thumbnailUrl"])).size == (640, 480)


def test_open_data_photo_is_published_with_its_credit(content, settings):
    content.import_places(build_place(photos=[CREDIT]))
    content.write_file("open-data/phuket/photos/kata-1.jpg", build_image_bytes())
    settings.open_data_directory = content.path / "open-data"

    content.run_command("open-data", "import")

    assert [photo["author"] for photo in get_photos(content)] == ["A. Photographer"]


def test_open_data_import_names_the_missing_setting(content):
    assert "OPEN_DATA_DIRECTORY" in content.run_command("open-data", "import").output


def test_corrupt_file_is_named(content):
    content.write_file("phuket/photos/kata-1.jpg", b"not an image")

    result = content.import_places(build_place(photos=[CREDIT]))

    assert "kata-1.jpg: record kata-beach: field photos" in result.output


def test_file_name_cannot_leave_the_photo_directory(content):
    result = content.import_places(build_place(photos=[CREDIT | {"file_name": "../a.jpg"}]))

    assert "field photos.0.file_name" in result.output


def test_fetched_photo_survives_the_next_import(content, httpserver, import_linked_photos):
    httpserver.expect_request("/a.jpg").respond_with_data(build_image_bytes())
    import_linked_photos("a.jpg")

    content.run_command("content", "fetch-photos")
    content.run_import()

    assert len(get_photos(content)) == 1


def test_stored_photo_is_not_fetched_again(content, httpserver, import_linked_photos):
    httpserver.expect_request("/a.jpg").respond_with_data(build_image_bytes())
    import_linked_photos("a.jpg")

    content.run_command("content", "fetch-photos")
    content.run_command("content", "fetch-photos")

    assert len(httpserver.log) == 1


@pytest.mark.parametrize(
    ("body", "status", "expected_message"),
    [
        (b"", 404, "HTTP status 404"),
        (b"<html>", 200, "not a readable"),
        (bytes(16 * 1024 * 1024), 200, "body exceeds"),
    ],
    ids=["error status", "not an image", "oversized"],
)
def test_failed_download_is_reported_and_keeps_the_others(
    content, httpserver, import_linked_photos, body, status, expected_message
):
    httpserver.expect_request("/bad.jpg").respond_with_data(body, status)
    httpserver.expect_request("/good.jpg").respond_with_data(build_image_bytes())
    import_linked_photos("bad.jpg", "good.jpg")

    result = content.run_command("content", "fetch-photos")

    assert result.exit_code == 1
    assert expected_message in result.output
    assert len(get_photos(content)) == 1
