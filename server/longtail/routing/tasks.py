from celery import shared_task

from longtail.routing.storage import delete_outdated_files


@shared_task
def delete_outdated_graphs() -> None:
    delete_outdated_files()
