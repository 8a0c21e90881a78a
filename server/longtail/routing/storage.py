"""The graph files under MEDIA_DIRECTORY."""

import gzip
from pathlib import Path

import shapely
from sqlalchemy import delete, select

from longtail.config import get_settings
from longtail.extensions import db
from longtail.geodata.basemap import Basemap
from longtail.media_files import (
    compute_digest,
    compute_file_digest,
    delete_unused_files,
    write_atomically,
)
from longtail.regions.models import Region
from longtail.routing.driving_graph import encode_driving_graph
from longtail.routing.models import RoutingGraph
from longtail.routing.walking_graph import build_walking_graph


def get_graph_directory() -> Path:
    return get_settings().media_directory / "routing-graphs"


def get_walking_path(directory: Path, digest: str) -> Path:
    return directory / f"{digest}-walking.json.gz"


def get_driving_path(directory: Path, digest: str) -> Path:
    return directory / f"{digest}-driving.npz"


def store_graphs(basemap: Basemap, excluded_area: shapely.Geometry, directory: Path) -> str | None:
    """Write both graphs unless they exist. Returns their digest, or None without a road network."""
    code_digest = compute_file_digest(Path(__file__).parent.glob("*.py"))
    digest = compute_digest(code_digest, basemap.digest, shapely.to_wkb(excluded_area))
    if (
        get_walking_path(directory, digest).is_file()
        and get_driving_path(directory, digest).is_file()
    ):
        return digest
    walking_graph = build_walking_graph(basemap, excluded_area)
    driving_data = encode_driving_graph(basemap, excluded_area)
    if walking_graph is None or driving_data is None:
        return None
    walking_data = gzip.compress(walking_graph.model_dump_json().encode(), mtime=0)
    write_atomically(get_walking_path(directory, digest), walking_data)
    write_atomically(get_driving_path(directory, digest), driving_data)
    return digest


def set_graph_digest(region: Region, digest: str | None) -> None:
    if digest:
        db.session.merge(RoutingGraph(region_id=region.id, digest=digest))
    else:
        db.session.execute(delete(RoutingGraph).filter_by(region_id=region.id))


def delete_outdated_files() -> None:
    directory = get_graph_directory()
    used_paths = {
        path
        for digest in db.session.scalars(select(RoutingGraph.digest))
        for path in (get_walking_path(directory, digest), get_driving_path(directory, digest))
    }
    delete_unused_files(directory, used_paths)
