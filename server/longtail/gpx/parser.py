import codecs
import re
from datetime import UTC

import gpxpy
from gpxpy.gpx import GPX, GPXException, GPXRoutePoint, GPXTrackPoint
from pydantic import ValidationError

from longtail.gpx.schemas import MAX_ELEVATION_M, MAX_POINT_COUNT, GpxRoute, TrackPoint

MAX_MEGABYTES = 20
MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024
MAX_NAME_LENGTH = 80
DECLARED_ENCODING = re.compile(rb"<\?xml[^>]{0,100}encoding=[\"']([\w-]{1,20})[\"']")
LEGACY_ENCODINGS = {"iso-8859-1", "windows-1250", "windows-1251", "windows-1252", "tis-620"}
# gpxpy scans namespaces with a pattern that takes quadratic time on many of these.
UNFINISHED_NAMESPACE = re.compile(r"\sxmlns[^=]{100}")
POINT_TAG = re.compile(r"<(?:trkpt|rtept|wpt)\b")

Segment = list[GPXTrackPoint] | list[GPXRoutePoint]


class GpxError(Exception):
    """A file that cannot be used. Its only argument is the key of the message that names why."""

    @property
    def code(self) -> str:
        return str(self.args[0])


def decode_text(data: bytes) -> str:
    if data.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return data.decode("utf-16", errors="replace")
    declaration = DECLARED_ENCODING.match(data)
    encoding = declaration[1].decode().lower() if declaration else None
    return data.decode(encoding if encoding in LEGACY_ENCODINGS else "utf-8-sig", errors="replace")


def parse_document(data: bytes) -> GPX:
    if len(data) > MAX_BYTE_COUNT:
        raise GpxError("gpx_too_large")
    text = decode_text(data)
    # Entities and external references can only be declared in a DOCTYPE, which GPX never needs.
    # NUL characters would make the parser read the text as UTF-16, where this check sees nothing.
    if "<!DOCTYPE" in text or "\x00" in text or "<gpx" not in text:
        raise GpxError("gpx_unreadable")
    if UNFINISHED_NAMESPACE.search(text):
        raise GpxError("gpx_unreadable")
    if len(POINT_TAG.findall(text)) > MAX_POINT_COUNT:
        raise GpxError("gpx_too_many_points")
    try:
        return gpxpy.parse(text.strip())
    except (GPXException, ValueError, OverflowError, RecursionError) as error:
        raise GpxError("gpx_unreadable") from error


def convert_point(point: GPXTrackPoint | GPXRoutePoint, segment_index: int) -> TrackPoint:
    """An impossible height, such as NaN, is dropped. A time without an offset is UTC."""
    elevation, time = point.elevation, point.time
    return (
        round(point.latitude, 6),
        round(point.longitude, 6),
        round(elevation, 1) if elevation is not None and abs(elevation) < MAX_ELEVATION_M else None,
        round(time.replace(tzinfo=time.tzinfo or UTC).timestamp() * 1000) if time else None,
        segment_index,
    )


def list_segments(document: GPX) -> list[Segment]:
    """Return the track segments that draw a line, or else the routes that do."""
    tracks: list[Segment] = [item.points for track in document.tracks for item in track.segments]
    routes: list[Segment] = [route.points for route in document.routes]
    for segments in (tracks, routes):
        if lines := [segment for segment in segments if has_length(segment)]:
            return lines
    raise GpxError("gpx_without_route")


def has_length(segment: Segment) -> bool:
    return len({(round(point.latitude, 6), round(point.longitude, 6)) for point in segment}) > 1


def find_name(document: GPX) -> str | None:
    names = [
        *(track.name for track in document.tracks),
        *(route.name for route in document.routes),
        document.name,
    ]
    return next((" ".join(name.split())[:MAX_NAME_LENGTH] for name in names if name), None)


def parse_gpx(data: bytes) -> GpxRoute:
    """Return the line in a GPX 1.0 or 1.1 file, or raise GpxError."""
    document = parse_document(data)
    try:
        points = [
            convert_point(point, segment_index)
            for segment_index, segment in enumerate(list_segments(document))
            for point in segment
        ]
        return GpxRoute(name=find_name(document), points=points)
    except (ValidationError, ValueError, OverflowError) as error:
        raise GpxError("gpx_invalid_position") from error
