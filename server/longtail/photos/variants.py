"""Resized variants of photos, stored under the digest of the original."""

import hashlib
from pathlib import Path

from longtail.config import get_settings
from longtail.images import encode_variants
from longtail.media_files import write_atomically

DIGEST_LENGTH = 20
# Ordered from large to small: each variant is resized from the previous one.
MAX_SIZES_PX = {"large": 1280, "thumbnail": 640}


def get_variant_directory() -> Path:
    return get_settings().media_directory / "photos"


def get_variant_name(digest: str, variant: str) -> str:
    return f"{digest}-{variant}.webp"


def get_variant_path(digest: str, variant: str) -> Path:
    return get_variant_directory() / get_variant_name(digest, variant)


def has_variants(digest: str) -> bool:
    return all(get_variant_path(digest, variant).is_file() for variant in MAX_SIZES_PX)


def store_variants(data: bytes) -> str:
    """Write the variants of the original image `data` unless they exist. Returns its digest."""
    digest = hashlib.sha256(data).hexdigest()[:DIGEST_LENGTH]
    if not has_variants(digest):
        image = encode_variants(data, list(MAX_SIZES_PX.values()))
        for variant, webp_data in zip(MAX_SIZES_PX, image.variants, strict=True):
            write_atomically(get_variant_path(digest, variant), webp_data)
    return digest
