from collections import defaultdict
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import select

from longtail.config import API_PREFIX
from longtail.content_files import ContentError
from longtail.extensions import db
from longtail.images import ImageError
from longtail.photos import schemas
from longtail.photos.models import Photo
from longtail.photos.records import PhotoRecord
from longtail.photos.variants import get_variant_name, store_variants
from longtail.regions.models import Region


def list_photos(region: Region) -> Sequence[Photo]:
    statement = select(Photo).where(Photo.region_id == region.id)
    return db.session.scalars(statement.order_by(Photo.place_id, Photo.sort_index)).all()


def replace_photo_credits(
    region: Region, records_by_place_id: dict[str, list[PhotoRecord]]
) -> None:
    """Store the listed credits and delete the others. A stored image stays with its file name."""
    unlisted = {(photo.place_id, photo.file_name): photo for photo in list_photos(region)}
    for place_id, records in records_by_place_id.items():
        for sort_index, record in enumerate(records):
            stored_photo = unlisted.pop((place_id, record.file_name), None)
            if stored_photo and stored_photo.image_url != record.image_url:
                # The stored image is not the one that the new credit describes.
                stored_photo.digest = None
            values = record.model_dump()
            db.session.merge(
                Photo(place_id=place_id, region_id=region.id, sort_index=sort_index, **values)
            )
    for photo in unlisted.values():
        db.session.delete(photo)


def import_photo_files(region: Region, photo_directory: Path) -> int:
    """Store each credited photo that has a file in `photo_directory`. Returns their number."""
    paths = sorted(filter(Path.is_file, photo_directory.glob("*")))
    # Letter case is ignored, unless a file has the exact name.
    paths_by_name = {path.name.lower(): path for path in paths} | {
        path.name: path for path in paths
    }
    stored_count = 0
    for photo in list_photos(region):
        path = paths_by_name.get(photo.file_name) or paths_by_name.get(photo.file_name.lower())
        if path is None:
            continue
        try:
            photo.digest = store_variants(path.read_bytes())
        except ImageError as error:
            raise ContentError(f"{path}: record {photo.place_id}: field photos: {error}") from error
        stored_count += 1
    return stored_count


def serialize_photos_by_place_id(region: Region) -> dict[str, list[schemas.Photo]]:
    photos_by_place_id = defaultdict(list)
    for photo in list_photos(region):
        if photo.digest:
            photos_by_place_id[photo.place_id].append(
                schemas.Photo(
                    thumbnail_url=build_variant_url(photo.digest, "thumbnail"),
                    url=build_variant_url(photo.digest, "large"),
                    author=photo.author,
                    licence=photo.licence,
                    licence_url=photo.licence_url,
                    source_page_url=photo.source_page_url,
                )
            )
    return dict(photos_by_place_id)


def build_variant_url(digest: str, variant: str) -> str:
    return f"{API_PREFIX}/photos/{get_variant_name(digest, variant)}"
