"""The Celery application. Its broker is Redis with REDIS_URL, and otherwise PostgreSQL."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task, shared_task
from celery.signals import celeryd_after_setup
from flask import Flask
from kombu import Queue
from kombu.transport.sqlalchemy import Transport
from sqlalchemy import text
from sqlalchemy.exc import DatabaseError, PendingRollbackError

from longtail.config import Settings, get_settings
from longtail.extensions import db
from longtail.redis_connection import REDIS_TIMEOUT_OPTIONS

PLAN_POLLING_INTERVAL_S = 0.1
DEFAULT_QUEUE = "celery"
FEED_QUEUE = "feeds"
# Slow jobs have workers of their own, so that they never delay a trip plan.
TASK_ROUTES = {
    "longtail.feeds.*": {"queue": FEED_QUEUE},
    "longtail.packs.*": {"queue": "maps"},
    "longtail.tiles.*": {"queue": "maps"},
}

TASK_INTERVALS = {
    "longtail.jobs.delete_consumed_messages": timedelta(minutes=10),
    "longtail.accounts.tasks.delete_expired_credentials": timedelta(hours=1),
    "longtail.catalog.tasks.refresh_catalogs": timedelta(hours=6),
    "longtail.itineraries.tasks.recover_generations": timedelta(seconds=10),
    "longtail.planner.tasks.prepare_travel_tables": timedelta(minutes=1),
    "longtail.packs.tasks.build_outdated_packs": timedelta(minutes=1),
    "longtail.routing.tasks.delete_outdated_graphs": timedelta(hours=6),
    "longtail.tiles.tasks.refresh_tile_cache": timedelta(minutes=30),
    "longtail.member_photos.tasks.delete_unattached_photos": timedelta(hours=6),
    "longtail.privacy.tasks.erase_requested_accounts": timedelta(hours=1),
    "longtail.feeds.tasks.refresh_due_feeds": timedelta(minutes=1),
}


def build_broker_config(settings: Settings) -> dict[str, Any]:
    if settings.redis_url:
        options = {"global_keyprefix": f"{settings.redis_key_prefix}:jobs:"}
        return {
            "broker_url": settings.redis_url,
            "broker_transport_options": options | REDIS_TIMEOUT_OPTIONS,
            # Otherwise a busy worker reserves a plan that an idle one could start.
            "worker_disable_prefetch": True,
        }
    # Unlisted, these stop the worker: a connection that drops during a poll, and a table or queue
    # that another process creates at the same moment.
    Transport.connection_errors = (DatabaseError, PendingRollbackError)  # type: ignore[assignment]
    return {
        "broker_url": f"sqla+{settings.sqlalchemy_url.render_as_string(hide_password=False)}",
        "broker_transport_options": {"pool_pre_ping": True},
    }


@celeryd_after_setup.connect
def set_polling_interval(instance: Any, **_: object) -> None:
    """A member waits for a plan. Other workers poll PostgreSQL at the default, once a second."""
    if DEFAULT_QUEUE in instance.app.amqp.queues.consume_from:
        # This transport passes broker_transport_options to SQLAlchemy, which rejects the option.
        Transport.polling_interval = PLAN_POLLING_INTERVAL_S


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        **build_broker_config(settings),
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        # A request waits for these attempts while the broker is down.
        task_publish_retry_policy={"max_retries": 1},
        # What a worker without `--queues` consumes.
        task_queues=[Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, FEED_QUEUE)],
        task_routes=TASK_ROUTES,
        imports=sorted({name.rpartition(".")[0] for name in TASK_INTERVALS}),
        beat_schedule={
            name: {"task": name, "schedule": interval} for name, interval in TASK_INTERVALS.items()
        },
    )
    celery_app.set_default()
    return celery_app


@shared_task
def delete_consumed_messages() -> None:
    """The PostgreSQL broker marks a consumed message invisible and never deletes its row."""
    if get_settings().redis_url:
        return
    db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
    db.session.commit()
