from datetime import date

from longtail.day_passes import schemas
from longtail.day_passes.models import DayPass
from longtail.hours import find_hours
from longtail.listings.service import list_listings, serialize_venue
from longtail.localization import Language, localize_text
from longtail.regions.models import Region


def serialize_day_passes(region: Region, language: Language, today: date) -> list[schemas.DayPass]:
    return [
        schemas.DayPass(
            id=day_pass.id,
            title=localize_text(day_pass.title, language),
            category=day_pass.category,
            venue=serialize_venue(day_pass, language),
            price_thb=day_pass.price_thb,
            guest_count=day_pass.guest_count,
            inclusions=[localize_text(inclusion, language) for inclusion in day_pass.inclusions],
            booking_url=day_pass.booking_url,
            source=day_pass.source,
            is_agent_price=day_pass.is_agent_price or None,
            price_valid_until=day_pass.price_valid_until,
            hours=find_hours(day_pass.opening_hours, today),
            note=localize_text(day_pass.note, language) if day_pass.note else None,
        )
        for day_pass in list_listings(DayPass, region)
    ]
