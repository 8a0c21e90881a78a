"""A ZIP archive of everything that a member has stored."""

import time
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from sqlalchemy import ColumnElement, Table, Text, func, select

from longtail.accounts.models import Profile
from longtail.accounts.profiles import get_avatar_path
from longtail.extensions import db
from longtail.member_photos.service import get_member_directory

# The column that names the owner, where it is not `user_id`.
OWNER_COLUMN_NAMES = {"profiles": "id", "reports": "reporter_id"}
# A notification quotes other members, and a tombstone holds only an id.
EXCLUDED_TABLE_NAMES = {"notifications", "tombstones"}
BATCH_SIZE = 500
# One ride can take 12 MB.
RIDE_BATCH_SIZE = 1
# The fastest level, because compression blocks the web process.
COMPRESSION_LEVEL = 1


def build_owner_condition(table: Table, member: Profile) -> ColumnElement[bool] | None:
    """Reads the schema, so that a new table with a `user_id` is exported without a change here."""
    if table.name == "itinerary_stops":
        itineraries = db.metadata.tables["itineraries"].c
        return table.c.itinerary_id.in_(
            select(itineraries.id).where(itineraries.user_id == member.id)
        )
    column = table.c.get(OWNER_COLUMN_NAMES.get(table.name, "user_id"))
    return None if column is None or table.name in EXCLUDED_TABLE_NAMES else column == member.id


def write_table(file: IO[bytes], table: Table, condition: ColumnElement[bool]) -> None:
    """Write the rows as a JSON array. PostgreSQL serialises them, and few are held at a time."""
    statement = select(func.row_to_json(table.table_valued()).cast(Text)).where(condition)
    batch_size = RIDE_BATCH_SIZE if table.name == "rides" else BATCH_SIZE
    rows = db.session.scalars(statement.execution_options(yield_per=batch_size))
    file.write(b"[")
    for index, row_json in enumerate(rows):
        file.write(f"{',' if index else ''}\n{row_json}".encode())
    file.write(b"\n]\n")


def write_export(member: Profile) -> IO[bytes]:
    """Return a temporary file with one JSON file per table, and the member's photos."""
    file = TemporaryFile()  # noqa: SIM115 - closed by the response that sends it
    with ZipFile(file, "w", ZIP_DEFLATED, compresslevel=COMPRESSION_LEVEL) as archive:
        for table in db.metadata.sorted_tables:
            condition = build_owner_condition(table, member)
            if condition is not None:
                with archive.open(f"{table.name}.json", "w", force_zip64=True) as entry:
                    write_table(entry, table, condition)
        for path in get_member_directory(member.id).glob("*-large.webp"):
            archive.write(path, f"photos/{path.name}", ZIP_STORED)
            # Lets gevent serve other requests.
            time.sleep(0)
        if member.avatar_id:
            archive.write(get_avatar_path(member.avatar_id), "avatar.webp")
    file.seek(0)
    return file
