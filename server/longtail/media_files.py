"""Digests, atomic writes and cleanup of the files under MEDIA_DIRECTORY."""

import hashlib
import time
from collections.abc import Collection, Iterable
from pathlib import Path
from uuid import uuid4

DIGEST_LENGTH = 20
# A file that no row refers to may belong to an import that has not committed yet.
UNUSED_FILE_MIN_AGE_S = 3600


def compute_digest(*parts: bytes | str) -> str:
    digest = hashlib.sha256()
    for part in parts:
        digest.update(hashlib.sha256(part.encode() if isinstance(part, str) else part).digest())
    return digest.hexdigest()[:DIGEST_LENGTH]


def compute_file_digest(paths: Iterable[Path]) -> str:
    return compute_digest(*(path.read_bytes() for path in sorted(paths)))


def write_atomically(path: Path, data: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        temporary_path.write_bytes(data)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def delete_unused_files(directory: Path, used_paths: Collection[Path]) -> None:
    for path in directory.glob("*"):
        if path not in used_paths and time.time() - path.stat().st_mtime > UNUSED_FILE_MIN_AGE_S:
            path.unlink(missing_ok=True)
