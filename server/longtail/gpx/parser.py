import codecs
import re
from datetime import UTC, datetime

from pydantic import ValidationError

from longtail.gpx.document import Document, DocumentError, Point, read_document
from longtail.gpx.schemas import MAX_ELEVATION_M, MAX_POINT_COUNT, GpxRoute, TrackPoint

MAX_MEGABYTES = 20
MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024
MAX_NAME_LENGTH = 80
DECLARED_ENCODING = re.compile(rb"<\?xml[^>]{0,100}encoding=[\"']([\w-]{1,20})[\"']")
LEGACY_ENCODINGS = {"iso-8859-1", "windows-1250", "windows-1251", "windows-1252", "tis-620"}
# Some devices omit leading zeros, as in 2015-3-7T8:05:9Z.
UNPADDED_DIGIT = re.compile(r"(?<=[-T :])([0-9])(?![0-9])")
POINT_TAG = re.compile(r"<(?:trkpt|rtept|wpt)\b")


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


def parse_document(data: bytes) -> Document:
    if len(data) > MAX_BYTE_COUNT:
        raise GpxError("gpx_too_large")
    text = decode_text(data)
    if "<gpx" not in text:
        raise GpxError("gpx_unreadable")
    if sum(1 for _ in POINT_TAG.finditer(text)) > MAX_POINT_COUNT:
        raise GpxError("gpx_too_many_points")
    try:
        return read_document(text.strip())
    except DocumentError as error:
        raise GpxError("gpx_unreadable") from error


def parse_time_ms(text: str) -> int | None:
    """Return None for a malformed time. A time without an offset is UTC."""
    try:
        time = datetime.fromisoformat(text)
    except ValueError:
        padded_text = UNPADDED_DIGIT.sub(r"0\1", text)
        return parse_time_ms(padded_text) if padded_text != text else None
    return round((time if time.tzinfo else time.replace(tzinfo=UTC)).timestamp() * 1000)


def convert_point(point: Point, segment_index: int) -> TrackPoint:
    """An impossible height, such as NaN, is dropped."""
    elevation = point.elevation_m
    return (
        round(point.lat, 6),
        round(point.lng, 6),
        round(elevation, 1) if elevation is not None and abs(elevation) < MAX_ELEVATION_M else None,
        parse_time_ms(point.time_text) if point.time_text else None,
        segment_index,
    )


def has_length(segment: list[Point]) -> bool:
    positions = ((round(point.lat, 6), round(point.lng, 6)) for point in segment)
    first_position = next(positions)
    return any(position != first_position for position in positions)


def list_segments(document: Document) -> list[list[Point]]:
    """Return the track segments that draw a line, or else the routes that do."""
    for segments in (document.track_segments, document.routes):
        if lines := [segment for segment in segments if has_length(segment)]:
            return lines
    raise GpxError("gpx_without_route")


def parse_gpx(data: bytes) -> GpxRoute:
    """Return the line in a GPX 1.0 or 1.1 file, or raise GpxError."""
    document = parse_document(data)
    name = " ".join(document.name.split())[:MAX_NAME_LENGTH] if document.name else None
    try:
        points = [
            convert_point(point, segment_index)
            for segment_index, segment in enumerate(list_segments(document))
            for point in segment
        ]
        return GpxRoute(name=name, points=points)
    except (ValidationError, ValueError, OverflowError) as error:
        raise GpxError("gpx_invalid_position") from error


def convert_gpx_to_json(data: bytes) -> str:
    """For a pool process: the web process would take long to unpickle and serialise the points."""
    return parse_gpx(data).model_dump_json()
