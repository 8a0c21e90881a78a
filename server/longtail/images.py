"""Decoding, resizing and storing images under MEDIA_DIRECTORY."""

from io import BytesIO
from pathlib import Path
from uuid import uuid4

from PIL import Image, ImageOps

MAX_MEGABYTES = 15
MAX_MEGAPIXELS = 50
MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
WEBP_QUALITY = 80
# Image URLs contain a digest or a random name, so their content never changes.
IMAGE_MAX_AGE_S = 365 * 24 * 3600


class ImageError(ValueError):
    """The data is not an image in one of ACCEPTED_FORMATS."""


class ImageTooLargeError(ImageError):
    def __init__(self) -> None:
        super().__init__(f"image exceeds {MAX_MEGABYTES} MB or {MAX_MEGAPIXELS} megapixels")


def decode_image(data: bytes) -> Image.Image:
    """Return the upright RGB image. The size limits are checked before any pixel is decoded."""
    if len(data) > MAX_BYTE_COUNT:
        raise ImageTooLargeError
    try:
        image = Image.open(BytesIO(data), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise ImageTooLargeError
        return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except OSError as error:
        raise ImageError(f"data is not a readable {', '.join(ACCEPTED_FORMATS)} image") from error


def save_webp(image: Image.Image, path: Path) -> None:
    """Write `image` atomically and without metadata, which can hold a GPS position."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    image.save(temporary_path, "WEBP", quality=WEBP_QUALITY, method=2, exif=b"", xmp=b"")
    temporary_path.replace(path)
