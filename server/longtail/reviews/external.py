"""The cache of outside reviews, which an editor fills from a licensed source."""

from datetime import date
from pathlib import Path

from pydantic import Field
from sqlalchemy import delete, select

from longtail.content_files import ContentRecord, LoadedRecord, WebUrl, load_records
from longtail.content_paths import find_path
from longtail.database import get_utc_now
from longtail.extensions import db
from longtail.images import ImageError
from longtail.photos.schemas import Photo
from longtail.photos.service import build_variant_url
from longtail.photos.variants import store_variants
from longtail.places.models import Place
from longtail.reviews import schemas
from longtail.reviews.models import MAX_PHOTO_COUNT, ExternalReview
from longtail.schemas import Slug

MAX_LISTED_COUNT = 20


class ExternalReviewRecord(ContentRecord):
    place_id: Slug
    author_name: str | None = None
    rating: float = Field(ge=0, le=5)
    text: str = Field(max_length=10_000)
    url: WebUrl | None = None
    published_at: date
    # Image files, relative to the YAML file.
    photos: list[str] = Field(default=[], max_length=MAX_PHOTO_COUNT)


def store_photos(loaded: LoadedRecord[ExternalReviewRecord]) -> list[str]:
    try:
        paths = [loaded.path.parent / name for name in loaded.record.photos]
        return [store_variants(find_path(path.parent, path.name).read_bytes()) for path in paths]
    except (OSError, ImageError) as error:
        raise loaded.build_error("photos", str(error)) from error


def import_external_reviews(source: str, path: Path) -> int:
    """Replace every cached review of `source` with the records of `path`. Returns their number."""
    loaded_reviews = load_records([path], ExternalReviewRecord)
    db.session.execute(delete(ExternalReview).filter_by(source=source))
    for loaded in loaded_reviews:
        if db.session.get(Place, loaded.record.place_id) is None:
            raise loaded.build_error("place_id", f"{loaded.record.place_id} is not a place")
        review = ExternalReview(
            source=source,
            fetched_at=get_utc_now(),
            photo_digests=store_photos(loaded),
            **loaded.record.model_dump(exclude={"photos"}),
        )
        db.session.add(review)
    return len(loaded_reviews)


def serialize_external_review(review: ExternalReview) -> schemas.ExternalReview:
    photos = [
        Photo(
            thumbnail_url=build_variant_url(digest, "thumbnail"),
            url=build_variant_url(digest, "large"),
            author=review.author_name or review.source,
            licence=review.source,
            source_page_url=review.url,
        )
        for digest in review.photo_digests
    ]
    fields = schemas.ExternalReview.model_fields.keys() - {"photos"}
    return schemas.ExternalReview(photos=photos, **{name: getattr(review, name) for name in fields})


def list_external_reviews(place_id: str) -> list[schemas.ExternalReview]:
    statement = (
        select(ExternalReview)
        .filter_by(place_id=place_id)
        .order_by(ExternalReview.published_at.desc(), ExternalReview.id)
        .limit(MAX_LISTED_COUNT)
    )
    return [serialize_external_review(review) for review in db.session.scalars(statement)]
