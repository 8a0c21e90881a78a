from datetime import date, datetime, time, timedelta

from dateutil.rrule import WEEKLY, rrule

from longtail.events import schemas
from longtail.events.models import Event
from longtail.listings.service import list_listings, serialize_venue
from longtail.localization import Language, localize_text
from longtail.regions.models import Region

# Weekly rules are expanded this far ahead; the periodic catalog refresh moves the window.
RECURRENCE_WINDOW = timedelta(days=180)


def list_start_dates(event: Event, first_date: date, last_date: date) -> list[date]:
    """Return the dates from `first_date` to `last_date`, inclusive, on which `event` starts."""
    if not event.weekdays:
        return [day for day in event.dates if first_date <= day <= last_date]
    rule = rrule(
        WEEKLY,
        byweekday=event.weekdays,
        dtstart=datetime.combine(max(first_date, event.first_date or date.min), time()),
        until=datetime.combine(min(last_date, event.last_date or date.max), time()),
    )
    return [start.date() for start in rule]


def list_alcohol_ban_dates(region: Region, first_date: date, last_date: date) -> list[date]:
    """Return the dates from `first_date` to `last_date`, inclusive, with no alcohol sales."""
    ban_dates = {
        start_date + timedelta(days=offset)
        for event in list_listings(Event, region)
        if event.has_alcohol_ban
        for start_date in list_start_dates(
            event, first_date - timedelta(event.day_count), last_date
        )
        for offset in range(event.day_count)
    }
    return sorted(day for day in ban_dates if first_date <= day <= last_date)


def serialize_event(event: Event, language: Language, today: date) -> schemas.Event:
    # An occurrence that started `day_count` days ago can still run after midnight today.
    first_date = today - timedelta(days=event.day_count)
    last_date = today + RECURRENCE_WINDOW if event.weekdays else date.max
    return schemas.Event(
        id=event.id,
        title=localize_text(event.title, language),
        category=event.category,
        details=localize_text(event.details, language),
        source=event.source,
        dates=list_start_dates(event, first_date, last_date),
        day_count=event.day_count,
        scene=event.scene,
        venue=serialize_venue(event, language),
        weekdays=event.weekdays or None,
        last_date=event.last_date,
        start_minute=event.start_minute,
        end_minute=event.end_minute,
        is_date_calculated=event.is_date_calculated or None,
        has_alcohol_ban=event.has_alcohol_ban or None,
        price_thb=event.price_thb,
    )


def serialize_events(region: Region, language: Language, today: date) -> list[schemas.Event]:
    return [serialize_event(event, language, today) for event in list_listings(Event, region)]
