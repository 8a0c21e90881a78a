import pytest
from PIL import ExifTags, Image, ImageOps

from longtail import images
from tests.support.images import build_image_bytes

# The tag Make, of type ASCII, and the same bytes as the numeric tag XResolution.
MAKE_ENTRY = b"\x01\x0f\x00\x02"
MISTYPED_ENTRY = b"\x01\x1a\x00\x02"


def build_exif(orientation):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: orientation, ExifTags.Base.Make: "abc"})
    return exif


@pytest.mark.parametrize("orientation", range(1, 9))
def test_image_is_turned_upright_as_pillow_would(orientation, tmp_path):
    path = tmp_path / "photo.png"
    Image.frombytes("RGB", (3, 2), bytes(range(18))).save(path, exif=build_exif(orientation))

    image, _ = images.decode_image(path.read_bytes(), min_size_px=3)

    assert image.tobytes() == ImageOps.exif_transpose(Image.open(path)).tobytes()


def test_large_sideways_jpeg_reports_its_upright_original_size():
    data = build_image_bytes((1600, 1200), exif=build_exif(6))

    assert images.encode_variants(data, [100])[1:] == (1200, 1600)


def test_photo_with_a_damaged_exif_tag_is_still_turned_upright():
    data = build_image_bytes((40, 30), exif=build_exif(6))
    assert MAKE_ENTRY in data

    image, _ = images.decode_image(data.replace(MAKE_ENTRY, MISTYPED_ENTRY), min_size_px=40)

    assert image.size == (30, 40)
