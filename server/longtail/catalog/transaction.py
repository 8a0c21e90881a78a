from collections.abc import Iterator
from contextlib import contextmanager

import click

from longtail.catalog.service import publish_catalogs
from longtail.content_files import ContentError
from longtail.extensions import db


@contextmanager
def publish_on_success() -> Iterator[None]:
    """Commit a command's changes together with new catalogs, or nothing on a ContentError."""
    try:
        yield
    except ContentError as error:
        db.session.rollback()
        raise click.ClickException(str(error)) from error
    publish_catalogs()
    db.session.commit()
