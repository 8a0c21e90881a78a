"""Builds the archives whose inputs have changed."""

import hashlib
from pathlib import Path

from sqlalchemy import func, select

from longtail.config import get_settings
from longtail.extensions import db
from longtail.media_files import delete_unused_files
from longtail.packs.manifest import Manifest, build_manifest
from longtail.packs.models import MapPack, PackArchive

BUILD_LOCK_CLASS_ID = 2


def get_archive_directory() -> Path:
    return get_settings().media_directory / "packs"


def get_archive_path(sha256: str) -> Path:
    return get_archive_directory() / f"{sha256}.zip"


def store_archive(pack: MapPack, manifest: Manifest, previous: PackArchive | None) -> None:
    partial_path = get_archive_directory() / f"{pack.id}.partial"
    partial_path.parent.mkdir(parents=True, exist_ok=True)
    unpacked_size_bytes = manifest.write_archive(partial_path)
    with partial_path.open("rb") as file:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    path = partial_path.replace(get_archive_path(sha256))

    version = previous.version if previous else 0
    if previous is None or previous.sha256 != sha256:
        version += 1
    archive = PackArchive(
        pack_id=pack.id,
        version=version,
        input_digest=manifest.digest,
        sha256=sha256,
        size_bytes=path.stat().st_size,
        unpacked_size_bytes=unpacked_size_bytes,
        bbox=manifest.bbox,
        min_zoom=manifest.zooms[0],
        max_zoom=manifest.zooms[-1],
    )
    db.session.merge(archive)


def build_pack(pack: MapPack) -> bool:
    """Build the archive unless it is current, and return whether it was built. The caller commits.

    PostgreSQL releases the lock when a builder is killed, and its archive row is still outdated,
    so the next run continues from the tiles that the first one cached.
    """
    lock = func.pg_advisory_xact_lock(BUILD_LOCK_CLASS_ID, func.hashtext(pack.id))
    db.session.execute(select(lock))
    db.session.expire_all()
    manifest = build_manifest(pack)
    archive = db.session.get(PackArchive, pack.id)
    if (
        archive
        and archive.input_digest == manifest.digest
        and get_archive_path(archive.sha256).is_file()
    ):
        return False
    store_archive(pack, manifest, archive)
    return True


def delete_outdated_archives() -> None:
    checksums = db.session.scalars(select(PackArchive.sha256))
    delete_unused_files(get_archive_directory(), {get_archive_path(item) for item in checksums})
