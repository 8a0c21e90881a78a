"""Finding and decoding editors' files, as any system's editor names and saves them."""

import re
from pathlib import Path

from longtail.content_files import ContentError


def normalize_file_name(name: str) -> str:
    return re.sub(r"\.yml$", ".yaml", name.lower())


def find_path(directory: Path, name: str) -> Path:
    """Return the entry `name` in any letter case, with `.yml` for `.yaml`. It may not exist."""
    expected_name = normalize_file_name(name)
    entry_names = sorted(path.name for path in directory.glob("*"))
    matches = [item for item in entry_names if normalize_file_name(item) == expected_name]
    if len(matches) > 1:
        raise ContentError(f"{directory}: {' and '.join(matches)} both stand for {name}; keep one")
    return directory / (matches[0] if matches else name)


def find_optional_paths(directory: Path, name: str) -> list[Path]:
    """Return the file `name` as a list for `load_records`, which is empty if it does not exist."""
    path = find_path(directory, name)
    return [path] if path.exists() else []


def list_yaml_paths(directory: Path) -> list[Path]:
    """Leaves out hidden files, such as the `._places.yaml` that macOS adds to an archive."""
    paths = directory.glob("[!.]*")
    return [path for path in paths if normalize_file_name(path.name).endswith(".yaml")]


def read_text_file(path: Path) -> str:
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise ContentError(f"{path}: byte {error.start} is not UTF-8; save it as UTF-8") from error
