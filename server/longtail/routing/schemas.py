from typing import Annotated, NamedTuple

from pydantic import AfterValidator, Field, StringConstraints

from longtail.schemas import ApiSchema

DEGREES_PATTERN = r"-?[0-9]{1,3}(\.[0-9]{1,20})?"
# Web Mercator ends at this latitude.
MAX_LAT = 85


class Position(NamedTuple):
    lat: float
    lng: float


def parse_position(text: str) -> Position:
    lat, lng = map(float, text.split(","))
    return Position(lat, lng)


def validate_position(text: str) -> str:
    lat, lng = parse_position(text)
    if abs(lat) > MAX_LAT or abs(lng) > 180:
        raise ValueError(f"lat {lat} or lng {lng} is out of range")
    return text


PositionText = Annotated[
    str,
    StringConstraints(pattern=f"^{DEGREES_PATTERN},{DEGREES_PATTERN}$"),
    AfterValidator(validate_position),
    Field(description="`lat,lng` in degrees."),
]


class DirectionsQuery(ApiSchema):
    origin: PositionText
    destination: PositionText


class LinePoint(ApiSchema):
    lat: float
    lng: float


class Directions(ApiSchema):
    line: list[LinePoint]
    distance_m: int
    duration_s: int
    is_estimate: bool = Field(description="True for a straight line, where no road route is known.")


class WalkingGraph(ApiSchema):
    """Undirected. Coordinates are integers, in 1 / `unitsPerDegree` of a degree."""

    format_version: int
    units_per_degree: int
    nodes: list[int] = Field(
        description="lng and lat of each node in turn, as differences from the previous node."
    )
    edges: list[list[int]] = Field(
        description="Start node, end node minus start node, length in metres, then lng and lat of "
        "each inner point as differences from the previous point."
    )
