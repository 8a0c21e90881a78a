"""Images that members upload."""

from flask import request
from PIL import Image

from longtail import images
from longtail.errors import ApiError

MULTIPART_OVERHEAD_BYTE_COUNT = 64 * 1024


def allow_image_upload() -> None:
    """Raise this request's size limit; call it before the body is read."""
    request.max_content_length = images.MAX_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT


def decode_upload(data: bytes) -> Image.Image:
    try:
        return images.decode_image(data)
    except images.ImageTooLargeError as error:
        raise ApiError(
            413,
            "image_too_large",
            max_megabytes=images.MAX_MEGABYTES,
            max_megapixels=images.MAX_MEGAPIXELS,
        ) from error
    except images.ImageError as error:
        raise ApiError(422, "image_unreadable") from error
