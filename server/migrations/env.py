"""Alembic environment, run by `flask db`."""

from alembic import context

from longtail.extensions import db


def is_managed_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Celery's broker creates and owns the `kombu_*` tables."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


with db.engine.connect() as connection:
    context.configure(connection, target_metadata=db.metadata, include_name=is_managed_name)
    with context.begin_transaction():
        context.run_migrations()
