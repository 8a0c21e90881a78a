"""Parser of RainViewer's frame list."""

from pydantic import AwareDatetime, BaseModel, Field, HttpUrl

from longtail.feeds.schemas import Radar, RadarFrame

MAX_FRAME_COUNT = 13
# 256-pixel tiles in colour scheme 2, smoothed, with snow shown.
TILE_PATH = "/256/{z}/{x}/{y}/2/1_1.png"


class Frame(BaseModel):
    time: AwareDatetime
    path: str = Field(pattern=r"^/[\w/-]{1,200}$")


class FrameLists(BaseModel):
    past: list[Frame]


class RainViewerResponse(BaseModel):
    host: HttpUrl
    radar: FrameLists


def parse_radar(body: bytes) -> Radar:
    """Return the latest observed frames, oldest first. Raises ValueError for a malformed body."""
    response = RainViewerResponse.model_validate_json(body)
    host = str(response.host).rstrip("/")
    frames = sorted(response.radar.past, key=lambda frame: frame.time)[-MAX_FRAME_COUNT:]
    return Radar(
        frames=[
            RadarFrame(time=frame.time, tile_url=f"{host}{frame.path}{TILE_PATH}")
            for frame in frames
        ],
    )
