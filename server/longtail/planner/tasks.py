from celery import shared_task
from celery.signals import worker_ready
from celery.worker.consumer import Consumer

from longtail.jobs import DEFAULT_QUEUE
from longtail.planner.service import prepare_travel_table
from longtail.regions.service import list_live_regions


@shared_task
def prepare_travel_tables() -> None:
    for region in list_live_regions():
        prepare_travel_table(region)


@worker_ready.connect
def enqueue_first_preparation(sender: Consumer, **_signal_arguments: object) -> None:
    """Beat waits one interval before a task's first run, and a plan may arrive sooner."""
    if DEFAULT_QUEUE in sender.app.amqp.queues.consume_from:
        prepare_travel_tables.delay()
