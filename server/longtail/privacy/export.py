"""A ZIP archive of everything that a member has stored."""

from tempfile import TemporaryFile
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Table, select

from longtail.accounts.models import Profile
from longtail.accounts.profiles import get_avatar_path
from longtail.extensions import db
from longtail.member_photos.service import get_member_directory

# The column that names the owner, where it is not `user_id`.
OWNER_COLUMN_NAMES = {"profiles": "id", "reports": "reporter_id"}
# A notification quotes other members, and a tombstone holds only an id.
EXCLUDED_TABLE_NAMES = {"notifications", "tombstones"}


def build_owner_condition(table: Table, member: Profile) -> ColumnElement[bool] | None:
    """Reads the schema, so that a new table with a `user_id` is exported without a change here."""
    if table.name == "itinerary_stops":
        itineraries = db.metadata.tables["itineraries"].c
        return table.c.itinerary_id.in_(
            select(itineraries.id).where(itineraries.user_id == member.id)
        )
    column = table.c.get(OWNER_COLUMN_NAMES.get(table.name, "user_id"))
    return None if column is None or table.name in EXCLUDED_TABLE_NAMES else column == member.id


def read_rows(table: Table, condition: ColumnElement[bool]) -> list[dict[str, Any]]:
    return [dict(row) for row in db.session.execute(select(table).where(condition)).mappings()]


def write_export(member: Profile) -> IO[bytes]:
    """Return a temporary file with one JSON file per table, and the member's photos."""
    file = TemporaryFile()  # noqa: SIM115 - closed by the response that sends it
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        for table in db.metadata.sorted_tables:
            condition = build_owner_condition(table, member)
            if condition is not None:
                archive.writestr(
                    f"{table.name}.json", to_json(read_rows(table, condition), indent=2)
                )
        for path in get_member_directory(member.id).glob("*-large.webp"):
            archive.write(path, f"photos/{path.name}")
        if member.avatar_id:
            archive.write(get_avatar_path(member.avatar_id), "avatar.webp")
    file.seek(0)
    return file
