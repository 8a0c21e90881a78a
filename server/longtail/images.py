"""Decoding and resizing images."""

import struct
from io import BytesIO
from typing import NamedTuple

from PIL import ExifTags, Image, ImageOps

MAX_MEGABYTES = 15
MAX_MEGAPIXELS = 50
# As in JPEG. Pillow spends memory on each row, so a PNG one pixel wide would take gigabytes.
MAX_SIDE_PX = 65_535
MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
WEBP_QUALITY = 80
# Image URLs contain a digest or a random name, so their content never changes.
IMAGE_MAX_AGE_S = 365 * 24 * 3600
# By EXIF orientation. `ImageOps.exif_transpose` would also rewrite the tags, failing on a bad one.
TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class ImageError(ValueError):
    """The data is not an image in one of ACCEPTED_FORMATS."""


class ImageTooLargeError(ImageError):
    def __str__(self) -> str:
        return f"image exceeds {MAX_MEGABYTES} MB or {MAX_MEGAPIXELS} megapixels"


class EncodedImage(NamedTuple):
    """WebP data for each requested size, with the upright size of the original."""

    variants: list[bytes]
    width_px: int
    height_px: int


def decode_image(data: bytes, min_size_px: int) -> tuple[Image.Image, tuple[int, int]]:
    """Return the upright RGB image and its original size. A JPEG is decoded at a reduced scale
    that keeps both sides at `min_size_px`. The limits are checked before any pixel is decoded.
    """
    if len(data) > MAX_BYTE_COUNT:
        raise ImageTooLargeError
    try:
        image: Image.Image = Image.open(BytesIO(data), formats=ACCEPTED_FORMATS)
        width_px, height_px = image.size
        if width_px * height_px > MAX_MEGAPIXELS * 1_000_000 or max(image.size) > MAX_SIDE_PX:
            raise ImageTooLargeError
        image.draft("RGB", (min_size_px, min_size_px))
        stored_size = image.size
        image.load()
        orientation = image.getexif().get(ExifTags.Base.Orientation)
        if orientation in TRANSPOSITIONS:
            image = image.transpose(TRANSPOSITIONS[orientation])
        original_size = (
            (width_px, height_px) if image.size == stored_size else (height_px, width_px)
        )
        return image if image.mode == "RGB" else image.convert("RGB"), original_size
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except ImageError:
        raise
    # Pillow reports some damaged chunks and EXIF headers with the last four.
    except (OSError, IndexError, SyntaxError, ValueError, struct.error) as error:
        raise ImageError(f"data is not a readable {', '.join(ACCEPTED_FORMATS)} image") from error


def encode_webp(image: Image.Image) -> bytes:
    """Leaves out metadata, which can hold a GPS position."""
    buffer = BytesIO()
    image.save(buffer, "WEBP", quality=WEBP_QUALITY, method=2, exif=b"", xmp=b"")
    return buffer.getvalue()


def encode_variants(data: bytes, max_sizes_px: list[int]) -> EncodedImage:
    """`max_sizes_px` descends, because each variant is resized from the previous one."""
    image, (width_px, height_px) = decode_image(data, max_sizes_px[0])
    variants = []
    for max_size_px in max_sizes_px:
        image.thumbnail((max_size_px, max_size_px))
        variants.append(encode_webp(image))
    return EncodedImage(variants, width_px, height_px)


def encode_square(data: bytes, size_px: int) -> bytes:
    image, _ = decode_image(data, size_px)
    return encode_webp(ImageOps.fit(image, (size_px, size_px)))
