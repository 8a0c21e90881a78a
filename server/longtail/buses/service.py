from typing import Any

from longtail.buses import schemas
from longtail.buses.models import BusLine
from longtail.listings.service import list_listings
from longtail.localization import Language, localize_text
from longtail.regions.models import Region


def serialize_frequency(frequency: dict[str, int]) -> schemas.BusFrequency:
    return schemas.BusFrequency(
        first_minute=frequency["first_time"],
        last_minute=frequency["last_time"],
        headway_minutes=frequency["headway_minutes"],
    )


def serialize_direction(direction: dict[str, Any], language: Language) -> schemas.BusDirection:
    return schemas.BusDirection(
        title=localize_text(direction["title"], language),
        stops=[
            schemas.BusStop(
                name=localize_text(stop, language),
                offset_minutes=0 if index == 0 else stop["minutes"],
            )
            for index, stop in enumerate(direction["stops"])
        ],
        departure_minutes=direction["departures"],
        frequency=serialize_frequency(direction["frequency"]) if direction["frequency"] else None,
    )


def serialize_bus_lines(region: Region, language: Language) -> list[schemas.BusLine]:
    return [
        schemas.BusLine(
            id=line.id,
            title=localize_text(line.title, language),
            summary=localize_text(line.summary, language),
            min_fare_thb=line.min_fare_thb,
            max_fare_thb=line.max_fare_thb,
            payment_methods=line.payment_methods,
            passes=line.passes,
            directions=[serialize_direction(direction, language) for direction in line.directions],
            source=line.source,
            operator=line.operator,
            note=localize_text(line.note, language) if line.note else None,
        )
        for line in list_listings(BusLine, region)
    ]
