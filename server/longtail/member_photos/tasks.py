from celery import shared_task

from longtail.extensions import db
from longtail.member_photos import service


@shared_task
def delete_unattached_photos() -> None:
    service.delete_unattached_photos()
    db.session.commit()
