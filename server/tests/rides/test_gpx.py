from io import BytesIO

import pytest

from longtail.gpx.parser import MAX_BYTE_COUNT, GpxError, parse_gpx
from longtail.gpx.schemas import MAX_POINT_COUNT
from tests.support.trails import SHARED_GPX, build_gpx, build_track, requires_shared_gpx

TRACK = build_track((7.81, 98.3, ""), (7.82, 98.3, ""))
FILES_WITHOUT_A_LINE = {
    "gpx-with-node-with-comments",
    "gpx1.1_with_extensions",
    "gpx1.1_with_extensions_without_namespaces",
    "gpx_with_garmin_extension",
    "track_with_dilution_errors",
    "unicode",
    "unicode2",
    "unicode_with_bom",
    "unicode_with_bom_noencoding",
}


def post_gpx(client, data):
    return client.post("/api/v1/gpx-imports", data={"file": (BytesIO(data), "route.gpx")})


def test_route_without_a_track_is_imported(member_client):
    points = '<rtept lat="7.81" lon="98.3"/><rtept lat="7.82" lon="98.3"/>'

    response = post_gpx(member_client, build_gpx(f"<rte><name>Ridge</name>{points}</rte>"))

    expected_points = [[7.81, 98.3, None, None, 0], [7.82, 98.3, None, None, 0]]
    assert response.json == {"name": "Ridge", "points": expected_points}


def test_refusal_names_its_cause(member_client):
    response = post_gpx(member_client, build_gpx('<wpt lat="7.81" lon="98.3"/>'))

    assert response.status_code == 422
    assert "no track or route" in response.json["message"]


def test_file_just_over_20_mb_is_refused_with_the_limit(member_client):
    response = post_gpx(member_client, b" " * (MAX_BYTE_COUNT + 1))

    assert "20 MB" in response.json["message"]


def test_point_limit_has_no_comma_that_german_reads_as_a_decimal(member_client):
    data = build_gpx("<trkpt/>" * (MAX_POINT_COUNT + 1))

    response = member_client.post(
        "/api/v1/gpx-imports",
        data={"file": (BytesIO(data), "route.gpx")},
        headers={"Accept-Language": "de"},
    )

    assert response.json["message"].endswith("Die Grenze liegt bei 200000.")


def test_guest_cannot_import(client):
    assert post_gpx(client, build_gpx(TRACK)).status_code == 401


def test_point_without_a_time_is_kept():
    track = build_track((7.81, 98.3, "<time>1970-01-01T00:00:05Z</time>"), (7.82, 98.3, ""))

    assert [point[3] for point in parse_gpx(build_gpx(track)).points] == [5000, None]


@pytest.mark.parametrize(
    ("text", "expected_time_ms"),
    [("1970-01-01T07:00:05.5+07:00", 5500), ("1970-1-1 0:0:5", 5000), ("yesterday", None)],
)
def test_time_is_read_as_devices_write_it(text, expected_time_ms):
    track = build_track((7.81, 98.3, f"<time>{text}</time>"), (7.82, 98.3, ""))

    assert parse_gpx(build_gpx(track)).points[0][3] == expected_time_ms


def test_elements_of_an_extension_are_ignored():
    track = build_track((7.81, 98.3, "<extensions><ele>5</ele></extensions>"), (7.82, 98.3, ""))

    assert parse_gpx(build_gpx(track)).points[0][2] is None


def test_height_that_is_not_a_number_is_dropped():
    track = build_track((7.81, 98.3, "<ele>NaN</ele>"), (7.82, 98.3, "<ele>12</ele>"))

    assert [point[2] for point in parse_gpx(build_gpx(track)).points] == [None, 12]


def test_each_track_segment_has_its_own_index():
    assert [point[4] for point in parse_gpx(build_gpx(TRACK * 2)).points] == [0, 0, 1, 1]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "tis-620"])
def test_declared_encoding_is_read(encoding):
    track = TRACK.replace("<trk>", "<trk><name>กะตะ</name>")
    text = build_gpx(track, f'<?xml version="1.0" encoding="{encoding}"?>').decode()

    assert parse_gpx(text.encode(encoding)).name == "กะตะ"


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        pytest.param(b"\x89PNG", "gpx_unreadable", id="not XML"),
        pytest.param(build_gpx(TRACK + "<a>" * 200 + "</a>" * 200), "gpx_unreadable", id="nesting"),
        pytest.param(build_gpx(TRACK)[:-10], "gpx_unreadable", id="truncated"),
        pytest.param(
            build_gpx(TRACK, '<!DOCTYPE gpx [<!ENTITY name "Kata">]>'),
            "gpx_unreadable",
            id="entity",
        ),
        pytest.param(
            build_gpx(TRACK.replace("7.81", "97.81")), "gpx_invalid_position", id="latitude"
        ),
        pytest.param(build_gpx(TRACK.replace("7.81", "NaN")), "gpx_invalid_position", id="NaN"),
        pytest.param(
            build_gpx("<trkpt/>" * (MAX_POINT_COUNT + 1)), "gpx_too_many_points", id="point count"
        ),
    ],
)
def test_unusable_file_is_refused(data, expected_code):
    with pytest.raises(GpxError, match=expected_code):
        parse_gpx(data)


@requires_shared_gpx
@pytest.mark.parametrize("path", sorted(SHARED_GPX.glob("*/*.gpx")), ids=lambda path: path.stem)
def test_third_party_file_is_imported_unless_it_has_no_line(path):
    if path.stem in FILES_WITHOUT_A_LINE:
        with pytest.raises(GpxError, match="gpx_without_route"):
            parse_gpx(path.read_bytes())
    else:
        assert len(parse_gpx(path.read_bytes()).points) >= 2
