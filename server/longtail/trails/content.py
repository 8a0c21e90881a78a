"""Import of `content/<region>/trails.yaml`."""

from pathlib import Path
from typing import Annotated, Any, Self

import numpy as np
import shapely
from pydantic import Field, model_validator

from longtail.content_files import Choice, Latitude, LoadedRecord, LocalizedText, Longitude
from longtail.content_paths import find_path
from longtail.extensions import db
from longtail.geodata.mercator import project_coordinates
from longtail.gpx.parser import GpxError, parse_gpx
from longtail.gpx.schemas import ElevationM
from longtail.listings.records import ListingRecord
from longtail.listings.references import require_area
from longtail.listings.service import import_listings
from longtail.packs.models import MapPack
from longtail.regions.models import Region, Scene
from longtail.schemas import Slug
from longtail.trails.models import Difficulty, Trail, TrailActivity

# Every phone downloads these lines with the catalog.
MAX_WAYPOINT_COUNT = 2000
SIMPLIFY_TOLERANCE_M = 3

Waypoint = tuple[Latitude, Longitude, ElevationM]


class TrailRecord(ListingRecord):
    area_id: Slug
    pack_id: Slug
    activity: Choice[TrailActivity]
    difficulty: Choice[Difficulty]
    scene: Choice[Scene] = Scene.JUNGLE_TRAIL
    description: LocalizedText
    access: LocalizedText
    hazards: LocalizedText
    is_planned_from_map: bool
    waypoints: list[Waypoint] = []
    gpx_file: Annotated[str, Field(pattern=r"^[\w -]+\.(?i:gpx)$")] | None = None

    @model_validator(mode="after")
    def validate_line_source(self) -> Self:
        if bool(self.waypoints) == bool(self.gpx_file):
            raise ValueError("expected either waypoints or gpx_file")
        return self


def simplify_waypoints(waypoints: list[Waypoint]) -> list[Waypoint]:
    """Keep the points that shape either the line on the map or its elevation profile."""
    values = np.array(waypoints)
    positions = project_coordinates(values[:, [1, 0]])
    distances = np.cumsum(np.hypot(*np.diff(positions, axis=0, prepend=positions[:1]).T))
    kept_indexes: set[int] = set()
    for coordinates in (positions, np.column_stack([distances, values[:, 2]])):
        # Simplification ignores z, which therefore carries each point's index through it.
        line = shapely.LineString(np.column_stack([coordinates, np.arange(len(values))]))
        simplified = shapely.simplify(line, SIMPLIFY_TOLERANCE_M)
        kept_indexes.update(shapely.get_coordinates(simplified, include_z=True)[:, 2].astype(int))
    return [waypoints[index] for index in sorted(kept_indexes)]


def read_gpx_waypoints(path: Path, loaded: LoadedRecord[TrailRecord]) -> list[Waypoint]:
    try:
        points = parse_gpx(path.read_bytes()).points
    except (OSError, GpxError) as error:
        raise loaded.build_error("gpx_file", f"cannot use {path}: {error}") from error
    waypoints = [(lat, lng, height) for lat, lng, height, _, _ in points if height is not None]
    if len(waypoints) < len(points):
        raise loaded.build_error("gpx_file", f"{path} has points without <ele>")
    return simplify_waypoints(waypoints)


def build_geometry(loaded: LoadedRecord[TrailRecord]) -> list[list[float]]:
    record = loaded.record
    waypoints = record.waypoints
    if record.gpx_file:
        directory = find_path(loaded.path.parent, "trails")
        waypoints = read_gpx_waypoints(find_path(directory, record.gpx_file), loaded)
    if len({waypoint[:2] for waypoint in waypoints}) < 2 or len(waypoints) > MAX_WAYPOINT_COUNT:
        message = f"expected 2 to {MAX_WAYPOINT_COUNT} distinct points, got {len(waypoints)}"
        raise loaded.build_error("waypoints", message)
    return [[round(lat, 5), round(lng, 5), round(height)] for lat, lng, height in waypoints]


def require_covering_pack(
    region: Region, geometry: list[list[float]], loaded: LoadedRecord[TrailRecord]
) -> MapPack:
    pack_id = loaded.record.pack_id
    pack = db.session.get(MapPack, pack_id)
    if pack is None or pack.region_id != region.id or pack.is_withdrawn:
        raise loaded.build_error("pack_id", f"{pack_id} is not a pack of {region.id}")
    west, south, east, north = pack.bbox
    for lat, lng, _ in geometry:
        if not (south <= lat <= north and west <= lng <= east):
            raise loaded.build_error("pack_id", f"{pack_id} does not cover ({lat}, {lng})")
    return pack


def import_trails(region: Region, region_directory: Path) -> int:
    def build_columns(loaded: LoadedRecord[TrailRecord]) -> dict[str, Any]:
        record = loaded.record
        geometry = build_geometry(loaded)
        return {
            "area_id": require_area(region, record.area_id, loaded, "area_id").id,
            "pack_id": require_covering_pack(region, geometry, loaded).id,
            "activity": record.activity,
            "difficulty": record.difficulty,
            "scene": record.scene,
            "description": record.description.to_translations(),
            "access": record.access.to_translations(),
            "hazards": record.hazards.to_translations(),
            "is_planned_from_map": record.is_planned_from_map,
            "geometry": geometry,
        }

    path = region_directory / "trails.yaml"
    return import_listings(region, path, TrailRecord, Trail, build_columns)
