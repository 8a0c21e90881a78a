import pytest

from longtail.regions.service import get_live_region
from longtail.routing.directions import compute_directions
from longtail.routing.schemas import Position
from longtail.routing.service import compute_travel_times, find_driving_graph_path
from tests.support.open_data import NORTH_EAST, ROADS, SOUTH_EAST, SOUTH_WEST, build_way

ROAD_DISTANCE_M = 3875
DIAGONAL_DISTANCE_M = 2765


def get_directions(client, origin=SOUTH_WEST, destination=NORTH_EAST):
    query = {"origin": "{1},{0}".format(*origin), "destination": "{1},{0}".format(*destination)}
    return client.get("/api/v1/directions", query_string=query).json


def test_route_follows_the_roads_across_tile_edges(open_data, client):
    open_data.import_basemap()

    directions = get_directions(client)

    points = [(round(point["lng"], 4), round(point["lat"], 4)) for point in directions["line"]]
    assert points == [SOUTH_WEST, SOUTH_EAST, NORTH_EAST]
    assert directions["isEstimate"] is False


@pytest.mark.parametrize("properties", [{"access": "private"}, {"kind": "footway"}])
def test_car_avoids_a_shortcut_that_is_closed_to_it(open_data, client, properties):
    open_data.import_basemap([*ROADS, build_way(SOUTH_WEST, NORTH_EAST, **properties)])

    assert get_directions(client)["distanceM"] == pytest.approx(ROAD_DISTANCE_M, abs=15)


def test_car_prefers_a_main_road_to_a_shorter_lane(open_data, client):
    main_road = build_way((98.289, 7.81), SOUTH_EAST, (98.31, 7.826), kind="primary")
    open_data.import_basemap([main_road, build_way(SOUTH_WEST, NORTH_EAST, kind="service")])

    directions = get_directions(client)

    assert directions["durationS"] == pytest.approx(ROAD_DISTANCE_M / (40 / 3.6), abs=5)


def test_two_points_on_one_road_are_joined_directly(open_data, client):
    open_data.import_basemap()

    directions = get_directions(client, (98.301, 7.81), (98.3, 7.81))

    assert directions["distanceM"] == pytest.approx(110, abs=3)


def test_without_a_graph_the_route_is_a_straight_line_estimate(client):
    directions = get_directions(client)

    assert (len(directions["line"]), directions["isEstimate"]) == (2, True)
    assert directions["distanceM"] == pytest.approx(DIAGONAL_DISTANCE_M, abs=5)


def test_destination_far_from_any_road_gets_an_estimate(open_data, client):
    open_data.import_basemap()

    assert get_directions(client, destination=(98.37, 7.6))["isEstimate"] is True


@pytest.mark.parametrize("origin", ["", "7.8", "nan,nan", "91,98", "7.8,181", "7.8,98.3,1"])
def test_invalid_position_names_its_field(client, origin):
    query = {"origin": origin, "destination": "7.8,98.3"}

    response = client.get("/api/v1/directions", query_string=query)

    assert (response.status_code, list(response.json["fields"])) == (422, ["origin"])


@pytest.mark.parametrize("has_graph", [True, False])
def test_travel_times_agree_with_the_legs(open_data, app, has_graph):
    if has_graph:
        open_data.import_basemap()
    points = [SOUTH_WEST, NORTH_EAST, (98.3, 7.811), (98.37, 7.6)]
    positions = [Position(lat, lng) for lng, lat in points]

    with app.app_context():
        region = get_live_region("phuket")
        durations_s = compute_travel_times(region, positions)
        graph_path = find_driving_graph_path(region)
        expected_durations_s = [
            [
                compute_directions(graph_path, origin, destination).duration_s
                for destination in positions
            ]
            for origin in positions
        ]

    assert durations_s.tolist() == expected_durations_s
