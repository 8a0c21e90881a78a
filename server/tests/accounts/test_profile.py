from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.images import build_image_bytes, open_image


def put_profile(client, **overrides):
    body = {"displayName": "Emma Lind", "language": "en", "homeCountry": "SE"} | overrides
    return client.put("/api/v1/profile", json=body)


def put_avatar(client, data):
    return client.put("/api/v1/profile/avatar", data={"photo": (BytesIO(data), "photo.jpg")})


def test_default_display_name_does_not_expose_the_address(member_client):
    assert member_client.get("/api/v1/profile").json["displayName"] == "Traveller"


def test_update_is_stored_without_surrounding_spaces(member_client):
    put_profile(member_client, displayName="  Emma Lind ")

    profile = member_client.get("/api/v1/profile").json

    assert (profile["displayName"], profile["homeCountry"]) == ("Emma Lind", "SE")


def test_update_leaves_other_members_unchanged(member_client, other_member_client):
    put_profile(member_client)

    assert other_member_client.get("/api/v1/profile").json["homeCountry"] is None


@pytest.mark.parametrize("display_name", ["", "   ", "x" * 51, "a\x00b", "a\nb"])
def test_invalid_display_name_is_rejected(member_client, display_name):
    response = put_profile(member_client, displayName=display_name)

    assert response.json["message"] == "Enter a name of up to 50 characters."


def test_avatar_is_served_as_a_square(member_client, client):
    avatar_url = put_avatar(member_client, build_image_bytes()).json["avatarUrl"]

    assert open_image(client.get(avatar_url)).size == (384, 384)


def test_avatar_loses_its_gps_position(member_client, client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    avatar_url = put_avatar(member_client, build_image_bytes(exif=exif)).json["avatarUrl"]

    assert dict(open_image(client.get(avatar_url)).getexif()) == {}


def test_deleted_avatar_is_no_longer_served(member_client, client):
    avatar_url = put_avatar(member_client, build_image_bytes()).json["avatarUrl"]

    member_client.delete("/api/v1/profile/avatar")

    assert client.get(avatar_url).status_code == 404


def test_avatar_larger_than_the_json_limit_is_accepted(member_client):
    data = build_image_bytes(image_format="PNG", compress_level=0)

    assert put_avatar(member_client, data).status_code == 200


def test_avatar_that_is_not_an_image_is_rejected(member_client):
    assert put_avatar(member_client, b"<svg/>").json["code"] == "image_unreadable"


def test_avatar_over_fifty_megapixels_is_rejected(member_client):
    data = build_image_bytes((8000, 7000), "PNG", mode="1")

    assert put_avatar(member_client, data).json["code"] == "image_too_large"


def test_avatar_over_fifteen_megabytes_is_rejected(member_client):
    assert put_avatar(member_client, bytes(16 * 1024 * 1024)).status_code == 413
