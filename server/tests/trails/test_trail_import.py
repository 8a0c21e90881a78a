import pytest

from tests.support.trails import build_gpx, build_track, build_trail, import_trails


def import_gpx_trail(content, *points):
    content.write_file("phuket/trails/hill.gpx", build_gpx(build_track(*points)))
    return import_trails(content, build_trail(waypoints=[], gpx_file="hill.gpx"))


def test_trail_is_published_with_its_line_and_other_names(content):
    import_trails(content, build_trail())

    [trail] = content.get_catalog("th")["trails"]

    assert (trail["name"], trail["aliases"]) == ("เขากะตะ", ["Kata hill"])
    assert trail["geometry"] == [[7.81, 98.3, 10], [7.82, 98.3, 110]]


def test_removed_trail_is_withdrawn(content):
    import_trails(content, build_trail())

    import_trails(content)

    assert content.get_catalog()["withdrawnTrails"] == [{"id": "kata-hill", "title": "Kata hill"}]


def test_gpx_file_keeps_only_the_points_that_shape_line_or_profile(content):
    heights = [0, 50, 100, 50, 0]

    import_gpx_trail(
        content,
        *[
            (7.81 + index / 500, 98.3, f"<ele>{height}</ele>")
            for index, height in enumerate(heights)
        ],
    )

    [trail] = content.get_catalog()["trails"]
    assert [height for _, _, height in trail["geometry"]] == [0, 100, 0]


def test_gpx_file_without_heights_is_refused(content):
    result = import_gpx_trail(content, (7.81, 98.3, ""), (7.82, 98.3, ""))

    assert "has points without <ele>" in result.output


@pytest.mark.parametrize(
    ("overrides", "expected_problem"),
    [
        ({"waypoints": []}, "expected either waypoints or gpx_file"),
        ({"waypoints": [[7.81, 98.3, 10]]}, "expected 2 to 2000 distinct points"),
        ({"waypoints": [[7.81, 98.3, 10], [7.9, 98.3, 10]]}, "does not cover (7.9, 98.3)"),
        ({"waypoints": [], "gpx_file": "absent.gpx"}, "field gpx_file: cannot use"),
        ({"pack_id": "krabi"}, "krabi is not a pack of phuket"),
        ({"area_id": "patong"}, "patong is not an area of phuket"),
    ],
)
def test_invalid_trail_is_refused_with_its_cause(content, overrides, expected_problem):
    result = import_trails(content, build_trail(**overrides))

    assert result.exit_code == 1
    assert expected_problem in result.output


def test_trail_can_be_a_favourite(content, member_client):
    import_trails(content, build_trail())

    response = member_client.put("/api/v1/favourites/trail/kata-hill")

    assert response.status_code == 204
