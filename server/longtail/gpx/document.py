"""Reads the lines and names of a GPX document in one pass, without building its tree."""

from dataclasses import dataclass, field
from xml.parsers import expat

MAX_NESTING_DEPTH = 200
SEGMENT_PATHS = {"/gpx/trk/trkseg", "/gpx/rte"}
POINT_PATHS = {"/gpx/trk/trkseg/trkpt", "/gpx/rte/rtept"}
ELEVATION_PATHS = {f"{path}/ele" for path in POINT_PATHS}
TIME_PATHS = {f"{path}/time" for path in POINT_PATHS}
# In order of preference. GPX 1.0 has no `metadata` element.
NAME_PATHS = ("/gpx/trk/name", "/gpx/rte/name", "/gpx/metadata/name", "/gpx/name")
KNOWN_PATHS = {
    *("/gpx", "/gpx/trk", "/gpx/metadata"),
    *(*SEGMENT_PATHS, *POINT_PATHS, *ELEVATION_PATHS, *TIME_PATHS, *NAME_PATHS),
}
IGNORED_PATH = "ignored"


class DocumentError(Exception):
    """The text is not well-formed GPX."""


@dataclass(slots=True)
class Point:
    lat: float
    lng: float
    elevation_m: float | None = None
    time_text: str | None = None


@dataclass
class Document:
    track_segments: list[list[Point]] = field(default_factory=list)
    routes: list[list[Point]] = field(default_factory=list)
    names_by_path: dict[str, str] = field(default_factory=dict)

    @property
    def name(self) -> str | None:
        return next(filter(None, map(self.names_by_path.get, NAME_PATHS)), None)


class DocumentBuilder:
    """The handlers of expat's events."""

    def __init__(self) -> None:
        self.document = Document()
        self.text_parts: list[str] = []
        self._open_paths = [""]
        self._points: list[Point] = []

    def start_element(self, tag: str, attributes: dict[str, str]) -> None:
        path = f"{self._open_paths[-1]}/{tag}"
        self._open_paths.append(path if path in KNOWN_PATHS else IGNORED_PATH)
        self.text_parts.clear()
        if path in POINT_PATHS:
            self._points.append(Point(float(attributes["lat"]), float(attributes["lon"])))
        elif len(self._open_paths) > MAX_NESTING_DEPTH + 1:
            raise DocumentError(f"elements are nested deeper than {MAX_NESTING_DEPTH} levels")

    def end_element(self, _tag: str) -> None:
        path = self._open_paths.pop()
        text = "".join(self.text_parts).strip()
        self.text_parts.clear()
        if path in ELEVATION_PATHS and text:
            self._points[-1].elevation_m = float(text)
        elif path in TIME_PATHS:
            self._points[-1].time_text = text
        elif path in NAME_PATHS and text:
            self.document.names_by_path.setdefault(path, text)
        elif path in SEGMENT_PATHS and self._points:
            lines = self.document.routes if path == "/gpx/rte" else self.document.track_segments
            lines.append(self._points)
            self._points = []


def refuse_doctype(*_declaration: object) -> None:
    """Entities and external references can only be declared in a DOCTYPE, which GPX never needs."""
    raise DocumentError("document has a DOCTYPE")


def read_document(text: str) -> Document:
    builder = DocumentBuilder()
    parser = expat.ParserCreate()
    parser.buffer_text = True
    parser.StartDoctypeDeclHandler = refuse_doctype
    parser.StartElementHandler = builder.start_element
    parser.EndElementHandler = builder.end_element
    parser.CharacterDataHandler = builder.text_parts.append
    try:
        parser.Parse(text, True)
    except (expat.ExpatError, KeyError, ValueError) as error:
        raise DocumentError(str(error)) from error
    return builder.document
