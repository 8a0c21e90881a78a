import pytest

from longtail.videos.service import build_player_url
from tests.support.content import SOURCE
from tests.support.listings import import_listings

CAM = {
    "id": "kata",
    "title": {"en": "Kata"},
    "area_id": "kata",
    "provider": "Surf shop",
    "page_url": "https://example.com/cam",
    **SOURCE,
}


@pytest.mark.parametrize(
    "url", ["https://www.youtube.com/watch?v=abcdefghijk", "https://youtu.be/abcdefghijk"]
)
def test_youtube_video_uses_the_cookieless_player(url):
    assert build_player_url(url).startswith("https://www.youtube-nocookie.com/embed/abcdefghijk")


def test_cam_without_an_embed_address_streams_its_page(content):
    import_listings(content, "cams.yaml", CAM)

    assert content.get_catalog()["cams"][0]["streamUrl"] == CAM["page_url"]


def test_cam_that_forbids_embedding_has_no_stream(content):
    import_listings(content, "cams.yaml", CAM | {"is_embedding_forbidden": True})

    assert "streamUrl" not in content.get_catalog()["cams"][0]


def test_cam_in_an_unknown_area_is_refused(content):
    result = import_listings(content, "cams.yaml", CAM | {"area_id": "atlantis"})

    assert "atlantis is not an area" in result.output
