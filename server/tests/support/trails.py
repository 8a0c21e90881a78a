"""Builders of trail records and GPX files."""

import pytest

from longtail.config import SERVER_DIRECTORY
from tests.support.content import build_region
from tests.support.open_data import MAP_BBOX

SHARED_GPX = SERVER_DIRECTORY.parent.parent / "shared" / "test-data" / "gpx"
requires_shared_gpx = pytest.mark.skipif(not SHARED_GPX.is_dir(), reason="no GPX test data")


def build_trail(**overrides):
    return {
        "id": "kata-hill",
        "title": {"en": "Kata hill", "th": "เขากะตะ"},
        "area_id": "kata",
        "pack_id": "phuket-base",
        "activity": "hike",
        "difficulty": "moderate",
        "description": {"en": "A short climb."},
        "access": {"en": "Start at the temple."},
        "hazards": {"en": "Slippery after rain."},
        "is_planned_from_map": True,
        "waypoints": [[7.81, 98.3, 10], [7.82, 98.3, 110]],
    } | overrides


def import_trails(content, *records):
    content.write_records("regions.yaml", [build_region(bbox=MAP_BBOX)])
    content.write_records("phuket/trails.yaml", list(records))
    return content.run_import()


def build_gpx(body, prologue=""):
    return f'{prologue}<gpx version="1.1">{body}</gpx>'.encode()


def build_track(*points):
    """Each point is `(lat, lng, inner_xml)`."""
    elements = [f'<trkpt lat="{lat}" lon="{lng}">{inner}</trkpt>' for lat, lng, inner in points]
    return f"<trk><trkseg>{''.join(elements)}</trkseg></trk>"
