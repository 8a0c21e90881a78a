from uuid import uuid4

import pytest
from PIL import ExifTags, Image
from sqlalchemy.exc import IntegrityError

from longtail.extensions import db
from longtail.reviews.models import Review
from tests.support.community import (
    API,
    REVIEWS_URL,
    get_member_id,
    list_items,
    put_review,
    upload_photo,
)
from tests.support.images import build_image_bytes, open_image

EXTERNAL_REVIEW = {
    "id": "r1",
    "place_id": "kata-beach",
    "rating": 4.5,
    "text": "Good waves.",
    "published_at": "2026-12-01",
}


def import_external(content, *records):
    content.write_records("external.yaml", list(records))
    path = str(content.path / "external.yaml")
    return content.run_command("reviews", "import-external", path, "--source", "Example")


def test_guest_reads_a_review_without_its_authors_email(client, member_client):
    put_review(member_client)

    response = client.get(REVIEWS_URL)

    assert [review["body"] for review in response.json["items"]] == ["Lovely soft sand."]
    assert "emma" not in response.text


def test_second_review_of_same_place_is_rejected(member_client):
    put_review(member_client)

    assert put_review(member_client).json["message"] == "You already reviewed this place"


def test_database_refuses_a_second_review_of_same_place(app, member_client):
    put_review(member_client)
    values = {"user_id": get_member_id(member_client), "place_id": "kata-beach", "rating": 1}

    with app.app_context():
        db.session.add(Review(id=uuid4(), body="x" * 10, **values))
        with pytest.raises(IntegrityError):
            db.session.flush()


def test_put_of_the_same_id_edits_the_review(client, member_client):
    review_id = put_review(member_client).json["id"]

    put_review(member_client, review_id, rating=2)

    assert client.get(REVIEWS_URL).json["countsByRating"] == [0, 1, 0, 0, 0]


def test_place_can_be_reviewed_again_after_a_deletion(member_client):
    member_client.delete(f"{API}/reviews/{put_review(member_client).json['id']}")

    assert put_review(member_client).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"body": " too short "},
        {"body": "x" * 2001},
        {"rating": 6},
        {"photoIds": [str(uuid4()) for _ in range(7)]},
        {"targetId": "atlantis"},
    ],
)
def test_review_outside_the_limits_is_rejected(member_client, overrides):
    assert put_review(member_client, **overrides).status_code == 422


def test_ratings_cover_places_and_trails(client, member_client, other_member_client):
    put_review(member_client, rating=5)
    put_review(other_member_client, rating=4)
    put_review(member_client, targetType="trail", targetId="kata-hill", rating=3)

    ratings = list_items(client, "/regions/phuket/ratings")

    assert [(item["targetId"], item["average"], item["count"]) for item in ratings] == [
        ("kata-beach", 4.5, 2),
        ("kata-hill", 3, 1),
    ]


def test_photo_is_upright_and_has_no_metadata(client, member_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    photo_id = upload_photo(member_client, build_image_bytes((1600, 1200), exif=exif))

    [photo] = put_review(member_client, photoIds=[photo_id]).json["photos"]

    thumbnail = open_image(client.get(photo["thumbnailUrl"]))
    assert (thumbnail.size, dict(thumbnail.getexif())) == ((480, 640), {})


def test_photo_removed_from_a_review_is_no_longer_served(client, member_client):
    review = put_review(member_client, photoIds=[upload_photo(member_client)]).json

    put_review(member_client, review["id"], photoIds=[])

    assert client.get(review["photos"][0]["url"]).status_code == 404


def test_another_members_photo_cannot_be_attached(member_client, other_member_client):
    photo_id = upload_photo(other_member_client)

    assert put_review(member_client, photoIds=[photo_id]).json["code"] == "photo_unknown"


def test_outside_review_is_listed_with_source_date_and_photo(client, content):
    content.write_file("wave.jpg", build_image_bytes((40, 30)))

    import_external(content, EXTERNAL_REVIEW | {"photos": ["wave.jpg"]})

    [review] = list_items(client, "/places/kata-beach/external-reviews")
    assert (review["source"], review["publishedAt"]) == ("Example", "2026-12-01")
    assert client.get(review["photos"][0]["url"]).status_code == 200


def test_failed_import_keeps_the_cached_outside_reviews(client, content):
    import_external(content, EXTERNAL_REVIEW)

    result = import_external(content, EXTERNAL_REVIEW | {"place_id": "atlantis"})

    assert "record r1: field place_id" in result.output
    assert len(list_items(client, "/places/kata-beach/external-reviews")) == 1
