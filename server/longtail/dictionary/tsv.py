import csv
import gzip
import zlib
from collections.abc import Iterator, Sequence
from operator import itemgetter
from pathlib import Path

from longtail.content_files import ContentError


def read_rows(path: Path, columns: Sequence[str]) -> Iterator[tuple[str, ...]]:
    """Yield two or more `columns` of an unquoted, optionally gzipped TSV file, if it exists."""
    if not path.is_file():
        return
    open_file = gzip.open if path.suffix == ".gz" else open
    try:
        with open_file(path, "rt", encoding="utf-8", newline="") as file:
            reader = csv.reader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
            header = next(reader, [])
            if missing_columns := [column for column in columns if column not in header]:
                raise ContentError(f"{path}: missing columns {', '.join(missing_columns)}")
            select_columns = itemgetter(*(header.index(column) for column in columns))
            for row in filter(None, reader):
                if len(row) != len(header):
                    raise ContentError(
                        f"{path}: line {reader.line_num} has {len(row)} columns, not {len(header)}"
                    )
                yield select_columns(row)
    except (OSError, EOFError, UnicodeDecodeError, csv.Error, zlib.error) as error:
        raise ContentError(f"{path}: {error}") from error
