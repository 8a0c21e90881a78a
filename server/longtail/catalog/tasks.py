from celery import shared_task

from longtail.catalog.service import publish_catalogs
from longtail.extensions import db


@shared_task
def refresh_catalogs() -> None:
    """Republish, because dated content such as closures is listed relative to today."""
    publish_catalogs()
    db.session.commit()
