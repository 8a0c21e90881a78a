from celery import shared_task
from flask import current_app

from longtail.extensions import db
from longtail.packs.builder import build_pack, delete_outdated_archives
from longtail.packs.service import list_packs
from longtail.tiles.tasks import refresh_tile_cache


@shared_task
def build_outdated_packs() -> None:
    """Each pack is published as soon as it is built, and one that fails does not stop the rest."""
    for pack in list_packs():
        try:
            build_pack(pack)
            db.session.commit()
        except Exception:
            db.session.rollback()
            current_app.logger.exception("Build of pack %s failed", pack.id)
    delete_outdated_archives()


def queue_map_builds() -> None:
    """Call this after committing an import."""
    build_outdated_packs.delay()
    refresh_tile_cache.delay()
