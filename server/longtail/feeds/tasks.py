from celery import shared_task
from celery.signals import worker_ready

from longtail.extensions import db
from longtail.feeds.service import list_due_feed_ids, lock_due_feed, refresh_feed


@shared_task
def refresh_due_feeds() -> None:
    """Commit after each feed, so that a slow one does not hold back the values before it."""
    for feed_id in list_due_feed_ids():
        feed = lock_due_feed(feed_id)
        if feed:
            refresh_feed(feed)
        db.session.commit()


@worker_ready.connect
def enqueue_first_refresh(**_signal_arguments: object) -> None:
    """Beat waits one interval before a task's first run."""
    refresh_due_feeds.delay()
