from celery import shared_task

from longtail.accounts.sessions import delete_expired_sessions
from longtail.accounts.sign_in_codes import delete_expired_codes
from longtail.extensions import db


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_sessions()
    db.session.commit()
