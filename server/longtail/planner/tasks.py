from celery import shared_task

from longtail.planner.service import prepare_travel_table
from longtail.regions.service import list_live_regions


@shared_task
def prepare_travel_tables() -> None:
    for region in list_live_regions():
        prepare_travel_table(region)
