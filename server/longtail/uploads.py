"""Images that members upload."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from flask import request

from longtail import images
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.process_pool import ProcessPool

MULTIPART_OVERHEAD_BYTE_COUNT = 64 * 1024

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")

image_pool = ProcessPool(1)


def allow_image_upload() -> None:
    """Raise this request's size limit; call it before the body is read."""
    request.max_content_length = images.MAX_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT


def encode_upload(
    encode: Callable[ParametersT, ResultT], *args: ParametersT.args, **kwargs: ParametersT.kwargs
) -> ResultT:
    """Run an `images` function in a pool process. Call it before the request's first write."""
    # Requests that wait for the encoder must not hold the pool's database connections.
    db.session.rollback()
    try:
        return image_pool.run_function(encode, *args, **kwargs)
    except images.ImageTooLargeError as error:
        raise ApiError(
            413,
            "image_too_large",
            max_megabytes=images.MAX_MEGABYTES,
            max_megapixels=images.MAX_MEGAPIXELS,
        ) from error
    except images.ImageError as error:
        raise ApiError(422, "image_unreadable") from error
