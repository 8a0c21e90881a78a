"""Downloading the originals that photo credits link to."""

from dataclasses import dataclass, field

from longtail.downloads import DownloadError, download_bytes
from longtail.images import MAX_BYTE_COUNT, ImageError
from longtail.photos.service import list_photos
from longtail.photos.variants import has_variants, store_variants
from longtail.regions.models import Region

DOWNLOAD_TIMEOUT_S = 30


@dataclass
class FetchResult:
    fetched_count: int = 0
    failures: list[str] = field(default_factory=list)


def fetch_missing_originals(region: Region) -> FetchResult:
    """Download each credited photo that has no stored image. A failure skips only that photo."""
    result = FetchResult()
    for photo in list_photos(region):
        if not photo.image_url or (photo.digest and has_variants(photo.digest)):
            continue
        try:
            data = download_bytes(
                photo.image_url, max_byte_count=MAX_BYTE_COUNT, timeout_s=DOWNLOAD_TIMEOUT_S
            )
            photo.digest = store_variants(data)
            result.fetched_count += 1
        except (DownloadError, ImageError) as error:
            result.failures.append(f"record {photo.place_id}: {photo.image_url}: {error}")
    return result
