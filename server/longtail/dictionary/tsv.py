import csv
import gzip
import zlib
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from pathlib import Path

from longtail.content_files import ContentError

MAX_TITLE_ROW_COUNT = 10


def read_header(rows: Iterable[list[str]], columns: Sequence[str], path: Path) -> list[str]:
    """Consume `rows` up to the first that names every column, and return its lower-case names."""
    missing_columns = list(columns)
    for row in islice(rows, MAX_TITLE_ROW_COUNT + 1):
        header = [cell.strip().lower() for cell in row]
        if all(column.lower() in header for column in columns):
            if repeated := [column for column in columns if header.count(column.lower()) > 1]:
                raise ContentError(f"{path}: repeated columns {', '.join(repeated)}")
            return header
        missing_in_row = [column for column in columns if column.lower() not in header]
        missing_columns = min(missing_columns, missing_in_row, key=len)
    raise ContentError(
        f"{path}: missing columns {', '.join(missing_columns)}; "
        "expected a header row with tabs between its names and no quotes"
    )


def read_rows(path: Path, columns: Sequence[str]) -> Iterator[tuple[str, ...]]:
    """Yield the trimmed `columns` of an unquoted, optionally gzipped TSV file, if it exists."""
    if not path.is_file():
        return
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    try:
        with open_file(path, "rt", encoding="utf-8-sig", newline="") as file:
            reader = csv.reader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
            rows = (row for row in reader if "".join(row).strip())
            header = read_header(rows, columns, path)
            indexes = [header.index(column.lower()) for column in columns]
            for row in rows:
                if len(row) != len(header):
                    raise ContentError(
                        f"{path}: line {reader.line_num} has {len(row)} columns, not {len(header)}"
                    )
                yield tuple(row[index].strip() for index in indexes)
    except UnicodeDecodeError as error:
        raise ContentError(f"{path}: not UTF-8; save it as UTF-8") from error
    except (OSError, EOFError, csv.Error, zlib.error) as error:
        raise ContentError(f"{path}: {error}") from error
