from celery import shared_task

from longtail.privacy import deletion


@shared_task
def erase_requested_accounts() -> None:
    deletion.erase_requested_accounts()
