"""The Celery application. PostgreSQL is its broker, so one machine needs no other service."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask
from kombu.transport.sqlalchemy import Transport
from sqlalchemy import text

from longtail.config import Settings
from longtail.extensions import db

POLLING_INTERVAL_S = 0.1
# Tile and pack builds have their own worker, so that they never delay another job.
TASK_ROUTES = {"longtail.packs.*": {"queue": "maps"}, "longtail.tiles.*": {"queue": "maps"}}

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


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    # This transport passes broker_transport_options to SQLAlchemy, which rejects the option.
    Transport.polling_interval = POLLING_INTERVAL_S
    celery_app: Celery = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=f"sqla+{settings.sqlalchemy_url.render_as_string(hide_password=False)}",
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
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
    """The broker marks a consumed message invisible and never deletes its row."""
    db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
    db.session.commit()
