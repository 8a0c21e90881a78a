import gzip
import json

import pytest

from longtail.geodata.basemap import Basemap
from longtail.routing.walking_graph import build_walking_graph
from tests.support.open_data import ROADS, build_way, write_basemap

GRAPH_URL = "/api/v1/regions/phuket/walking-graph"


@pytest.fixture
def build_graph(tmp_path):
    def build_from_ways(*ways):
        write_basemap(tmp_path / "basemap.pmtiles", [*ROADS, *ways])
        return build_walking_graph(Basemap(tmp_path / "basemap.pmtiles"))

    return build_from_ways


def test_roads_without_a_junction_become_one_edge(build_graph):
    graph = build_graph()

    assert graph.nodes == pytest.approx([9_829_000, 781_000, 2000, 1500], abs=1)
    assert graph.edges == [pytest.approx([0, 1, 3875, 2000, 0], abs=3)]


def test_path_that_ends_just_short_of_a_road_is_joined_to_it(build_graph):
    graph = build_graph(build_way((98.3, 7.81001), (98.3, 7.812), kind="path"))

    assert max(edge[2] for edge in graph.edges) == pytest.approx(2772, abs=3)


def test_private_way_is_left_out(build_graph):
    graph = build_graph(build_way((98.3, 7.81), (98.3, 7.812), access="private"))

    assert len(graph.edges) == 1


def test_unconnected_fragment_is_left_out(build_graph):
    graph = build_graph(build_way((98.3, 7.82), (98.3, 7.821), kind="footway"))

    assert len(graph.edges) == 1


def test_graph_is_served_gzipped_with_its_format_version(open_data, client):
    open_data.import_basemap()

    response = client.get(GRAPH_URL, headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data))["formatVersion"] == 1


def test_unchanged_graph_is_not_sent_again(open_data, client):
    open_data.import_basemap()
    etag = client.get(GRAPH_URL).headers["ETag"]

    assert client.get(GRAPH_URL, headers={"If-None-Match": etag}).status_code == 304


def test_region_without_a_basemap_has_no_graph(open_data, client):
    assert client.get(GRAPH_URL).status_code == 404
