import re

from longtail.listings.service import list_listings
from longtail.localization import Language, localize_text
from longtail.regions.models import Region
from longtail.videos import schemas
from longtail.videos.models import Cam, Video

YOUTUBE_URL = re.compile(
    r"https://(?:(?:www\.)?youtube\.com/(?:watch\?v=|shorts/)|youtu\.be/)([\w-]{11})"
)


def build_player_url(url: str) -> str:
    """Return YouTube's cookieless player for its videos, and the page itself for other hosts."""
    match = YOUTUBE_URL.match(url)
    return f"https://www.youtube-nocookie.com/embed/{match[1]}?playsinline=1" if match else url


def serialize_videos(region: Region, language: Language) -> list[schemas.Video]:
    return [
        schemas.Video(
            id=video.id,
            title=localize_text(video.title, language),
            topic=video.topic,
            scene=video.scene,
            creator=video.creator,
            url=video.url,
            player_url=build_player_url(video.url),
        )
        for video in list_listings(Video, region)
    ]


def serialize_cams(region: Region, language: Language) -> list[schemas.Cam]:
    return [
        schemas.Cam(
            id=cam.id,
            name=localize_text(cam.title, language),
            area_id=cam.area_id,
            scene=cam.scene,
            provider=cam.provider,
            page_url=cam.page_url,
            source=cam.source,
            stream_url=cam.stream_url,
        )
        for cam in list_listings(Cam, region)
    ]
