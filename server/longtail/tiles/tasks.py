from celery import shared_task

from longtail.jobs import MAP_QUEUE
from longtail.tiles import service


@shared_task(queue=MAP_QUEUE)
def refresh_tile_cache() -> None:
    service.delete_outdated_files()
    service.prerender_low_zooms()
