from celery import shared_task

from longtail.tiles import service


@shared_task
def refresh_tile_cache() -> None:
    service.delete_outdated_files()
    service.prerender_low_zooms()
