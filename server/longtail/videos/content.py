"""Import of `content/<region>/videos.yaml` and `cams.yaml`."""

from pathlib import Path
from typing import Any

from longtail.content_files import Choice, LoadedRecord
from longtail.listings.records import HttpsUrl, ListingRecord, SourcedListingRecord
from longtail.listings.references import require_area
from longtail.listings.service import import_listings
from longtail.regions.models import Region, Scene
from longtail.schemas import Slug
from longtail.videos.models import Cam, Video, VideoTopic


class VideoRecord(ListingRecord):
    topic: Choice[VideoTopic]
    scene: Choice[Scene]
    creator: str
    url: HttpsUrl


class CamRecord(SourcedListingRecord):
    area_id: Slug
    scene: Choice[Scene] = Scene.BEACH
    provider: str
    page_url: HttpsUrl
    embed_url: HttpsUrl | None = None
    is_embedding_forbidden: bool = False


def import_videos(region: Region, region_directory: Path) -> int:
    def build_columns(loaded: LoadedRecord[VideoRecord]) -> dict[str, Any]:
        return loaded.record.model_dump(exclude={"id", "title"})

    path = region_directory / "videos.yaml"
    return import_listings(region, path, VideoRecord, Video, build_columns)


def import_cams(region: Region, region_directory: Path) -> int:
    def build_columns(loaded: LoadedRecord[CamRecord]) -> dict[str, Any]:
        record = loaded.record
        stream_url = record.embed_url or record.page_url
        return {
            "area_id": require_area(region, record.area_id, loaded, "area_id").id,
            "scene": record.scene,
            "provider": record.provider,
            "page_url": record.page_url,
            "stream_url": None if record.is_embedding_forbidden else stream_url,
            "source": record.to_source(),
        }

    return import_listings(region, region_directory / "cams.yaml", CamRecord, Cam, build_columns)
