"""Areas that editors close to routing, in `content/<region>/routing-exclusions.yaml`."""

from pathlib import Path

import shapely
from pydantic import Field

from longtail.content_files import ContentRecord, Latitude, Longitude, load_records
from longtail.content_paths import find_optional_paths
from longtail.geodata.mercator import get_ground_scale, project_coordinates

NO_EXCLUSIONS: shapely.Geometry = shapely.Polygon()


class ExclusionRecord(ContentRecord):
    lat: Latitude
    lng: Longitude
    radius_m: float = Field(gt=0, le=10_000)

    def to_circle(self) -> shapely.Geometry:
        x, y = project_coordinates([(self.lng, self.lat)])[0]
        return shapely.Point(x, y).buffer(self.radius_m / get_ground_scale(y))


def load_excluded_area(region_directory: Path) -> shapely.Geometry:
    """Return the union of the region's exclusions, in Mercator coordinates."""
    records = load_records(
        find_optional_paths(region_directory, "routing-exclusions.yaml"), ExclusionRecord
    )
    return shapely.union_all([loaded.record.to_circle() for loaded in records])
