"""Checks of the trails that ship in `content/phuket`."""

import numpy as np
import pytest
import shapely

from longtail.config import SERVER_DIRECTORY
from longtail.content_files import load_records
from longtail.geodata.basemap import Basemap
from longtail.geodata.mercator import project_coordinates
from longtail.routing.exclusions import load_excluded_area
from longtail.routing.ways import DRIVING_SPEEDS_KMH, WALKING_KINDS, get_public_ways
from longtail.trails.content import TrailRecord
from longtail.trails.models import Difficulty, TrailActivity
from tests.support.open_data import SHARED_OPEN_DATA, requires_shared_data

REGION_DIRECTORY = SERVER_DIRECTORY / "content" / "phuket"
TRAILS = [item.record for item in load_records([REGION_DIRECTORY / "trails.yaml"], TrailRecord)]
MOTORISED_ACTIVITIES = {TrailActivity.ENDURO, TrailActivity.OFF_ROAD}
WHEELED_ACTIVITIES = {TrailActivity.MOUNTAIN_BIKE, *MOTORISED_ACTIVITIES}
RADAR_HILL_SUMMIT = shapely.Point(project_coordinates([(98.3164, 7.8806)])[0])


@pytest.fixture(scope="module")
def basemap():
    return Basemap(SHARED_OPEN_DATA / "phuket" / "basemap.pmtiles")


def project_line(trail):
    return shapely.LineString(project_coordinates([(lng, lat) for lat, lng, _ in trail.waypoints]))


def select_trails(activities):
    return [trail for trail in TRAILS if trail.activity in activities]


def index_ways(basemap, kinds):
    excluded_area = load_excluded_area(REGION_DIRECTORY)
    return shapely.STRtree(list(get_public_ways(basemap, kinds, excluded_area)))


def measure_max_offset_m(trail, ways):
    points = shapely.points(shapely.get_coordinates(project_line(trail).segmentize(10)))
    return ways.query_nearest(points, return_distance=True)[1].max()


def measure_max_gradient(trail):
    positions = shapely.get_coordinates(project_line(trail))
    distances = np.cumsum(np.hypot(*np.diff(positions, axis=0, prepend=positions[:1]).T))
    heights = [height for _, _, height in trail.waypoints]
    return (
        np.abs(np.diff(np.interp(np.arange(0, distances[-1], 100), distances, heights))).max() / 100
    )


def test_at_least_12_trails_cover_every_activity_and_difficulty():
    assert len(TRAILS) >= 12
    assert {trail.activity for trail in TRAILS} == set(TrailActivity)
    assert {trail.difficulty for trail in TRAILS} == set(Difficulty)


def test_every_text_has_a_thai_version():
    texts = [
        text
        for item in TRAILS
        for text in (item.title, item.description, item.access, item.hazards)
    ]

    assert all(text.th for text in texts)


def test_wheeled_trails_have_rideable_gradients():
    assert max(map(measure_max_gradient, select_trails(WHEELED_ACTIVITIES))) <= 0.2


@requires_shared_data
@pytest.mark.parametrize(
    ("activities", "kinds"),
    [(set(TrailActivity), WALKING_KINDS), (WHEELED_ACTIVITIES, {*DRIVING_SPEEDS_KMH, "track"})],
)
def test_trails_stay_within_15_m_of_public_ways_that_suit_them(basemap, activities, kinds):
    ways = index_ways(basemap, kinds)

    stray_ids = [
        item.id for item in select_trails(activities) if measure_max_offset_m(item, ways) > 15
    ]

    assert stray_ids == []


@requires_shared_data
def test_motorised_trails_stay_out_of_mapped_protected_areas(basemap):
    kinds = {"national_park", "nature_reserve", "protected_area"}
    areas = [item.geometry for item in basemap.features_by_layer["landuse"] if item.kind in kinds]

    lines = [project_line(trail) for trail in select_trails(MOTORISED_ACTIVITIES)]

    assert shapely.STRtree(areas).query(lines, "intersects").size == 0


@requires_shared_data
def test_no_routable_way_comes_near_the_summit_of_radar_hill(basemap):
    ways = index_ways(basemap, WALKING_KINDS)

    assert ways.query(RADAR_HILL_SUMMIT, "dwithin", 300).size == 0
