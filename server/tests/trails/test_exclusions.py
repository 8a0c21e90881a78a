import gzip
import json

import pytest

GRAPH_URL = "/api/v1/regions/phuket/walking-graph"
GZIP = {"Accept-Encoding": "gzip"}


def test_new_exclusion_rebuilds_the_walking_graph_without_its_area(client, content, open_data):
    open_data.import_basemap()
    exclusion = {"id": "base", "lat": 7.81, "lng": 98.29, "radius_m": 500}
    content.write_records("phuket/routing-exclusions.yaml", [exclusion])

    open_data.run_import()

    [edge] = json.loads(gzip.decompress(client.get(GRAPH_URL, headers=GZIP).data))["edges"]
    assert edge[2] == pytest.approx(3875 - 500, abs=10)
