"""Which of the basemap's ways are open to walkers and to cars."""

from collections.abc import Collection

import shapely

from longtail.geodata.basemap import Basemap

PUBLIC_ACCESS_VALUES = {None, "yes", "permissive", "designated", "destination", "customers"}
# Daytime averages on Phuket, with its junctions, hills and traffic; not speed limits.
DRIVING_SPEEDS_KMH = {
    "motorway": 80,
    "trunk": 46,
    "primary": 40,
    "secondary": 33,
    "tertiary": 28,
    "motorway_link": 40,
    "trunk_link": 28,
    "primary_link": 28,
    "secondary_link": 25,
    "tertiary_link": 22,
    "unclassified": 23,
    "road": 18,
    "residential": 18,
    "living_street": 10,
    "service": 12,
}
FOOT_ONLY_KINDS = {
    "bridleway",
    "crossing",
    "cycleway",
    "footway",
    "path",
    "pedestrian",
    "pier",
    "sidewalk",
    "steps",
    "track",
}
WALKING_KINDS = (DRIVING_SPEEDS_KMH.keys() - {"motorway", "motorway_link"}) | FOOT_ONLY_KINDS


def remove_area(line: shapely.Geometry, area: shapely.Geometry) -> shapely.Geometry:
    return shapely.difference(line, area) if shapely.intersects(line, area) else line


def get_public_ways(
    basemap: Basemap, kinds: Collection[str], excluded_area: shapely.Geometry
) -> dict[shapely.LineString, str]:
    """Return each line with its kind. Only the highest zoom has every way and its `access`."""
    max_zoom = basemap.max_zoom
    return {
        part: feature.kind_detail
        for feature in basemap.features_by_layer["roads"]
        if feature.source_zoom == max_zoom
        and feature.kind_detail in kinds
        and feature.properties.get("access") in PUBLIC_ACCESS_VALUES
        for part in shapely.get_parts(remove_area(feature.geometry, excluded_area))
        if isinstance(part, shapely.LineString) and not part.is_empty
    }
