"""Converts one OpenStreetMap element into the values of a place."""

import re
from dataclasses import dataclass
from datetime import date
from typing import Any

from pydantic import HttpUrl, ValidationError

from longtail.directory.categories import find_category, list_cuisines
from longtail.directory.overpass import Element
from longtail.directory.overrides import OverrideRecord
from longtail.hours import HoursError, normalize_hours
from longtail.places.enums import Category
from longtail.places.records import PHONE_PATTERN

THAI_LETTER = re.compile(r"[\u0e01-\u0e2e]")
LATIN_LETTER = re.compile(r"[A-Za-z]")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\u200b-\u200f\ufeff]")
ALIAS_KEYS = ("name", "alt_name", "name:ru", "name:zh-Hans")
MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 80
CLOSED_HOURS = ("closed", "off")
# About 1 m.
COORDINATE_DECIMAL_COUNT = 5


@dataclass
class Entry:
    """Its fields are columns of `Place`."""

    id: str
    osm_id: str
    name: str
    name_th: str | None
    aliases: list[str]
    category: Category
    cuisines: list[str]
    lat: float
    lng: float
    phone: str | None
    website: str | None
    opening_hours: str | None
    sources: dict[str, Any]


def get_text(tags: dict[str, str], *keys: str) -> str:
    """Return the first of the tags that has a value, on one line."""
    value = next((tags[key] for key in keys if tags.get(key, "").strip()), "")
    return " ".join(CONTROL_CHARACTERS.sub(" ", value).split())


def select_names(tags: dict[str, str]) -> tuple[str, str | None]:
    """Return the name, Latin where there is one, and the Thai name."""
    names = [get_text(tags, key) for key in ("name:en", "name", "name:th")]
    latin_names = [name for name in names if LATIN_LETTER.search(name)]
    thai_names = [name for name in reversed(names) if THAI_LETTER.search(name)]
    name = latin_names[0] if latin_names else get_text(tags, "name", "name:th", "name:en")
    return name, thai_names[0] if thai_names else None


def parse_phone(text: str) -> str | None:
    phone = re.split(r"[;,/]", text)[0].strip()
    return phone if re.match(PHONE_PATTERN, phone) else None


def parse_website(text: str) -> str | None:
    address = text.partition(";")[0].strip()
    try:
        url = HttpUrl(address if "://" in address else f"https://{address}")
    except ValidationError:
        return None
    return (
        str(url) if re.search(r"\.[a-z][a-z0-9-]+$", url.host or "") and not url.username else None
    )


def parse_hours(expression: str, today: date) -> str | None:
    try:
        normalize_hours(expression, today)
    except HoursError:
        return None
    return expression


def build_entry(
    element: Element, override: OverrideRecord | None, *, source_date: date, today: date
) -> Entry | None:
    """Return None for an element that the directory leaves out."""
    tags, position = element.tags, element.position
    override = override or OverrideRecord.model_construct(id=element.osm_id)
    tagged_name, name_th = select_names(tags)
    name, name_th = override.name or tagged_name, override.name_th or name_th
    category = override.category or find_category(tags)
    tagged_hours = get_text(tags, "opening_hours")
    is_closed = tagged_hours.lower() in CLOSED_HOURS and not override.hours
    if override.drop or is_closed or category is None or position is None:
        return None
    if not MIN_NAME_LENGTH <= len(name) <= MAX_NAME_LENGTH:
        return None

    hours = parse_hours(tagged_hours, today) if tagged_hours else None
    source = {"url": f"https://www.openstreetmap.org/{element.osm_id}", "date": str(source_date)}
    if override.hours:
        hours = override.hours.value
        source = {"url": override.hours.source_url, "date": override.hours.source_date}
    aliases = {get_text(tags, key) for key in ALIAS_KEYS} - {"", name, name_th, tagged_name}
    return Entry(
        id=f"osm-{element.type[0]}{element.id}",
        osm_id=element.osm_id,
        name=name,
        name_th=name_th,
        aliases=sorted(alias for alias in aliases if alias.lower() not in name.lower()),
        category=category,
        cuisines=list_cuisines(tags, category),
        lat=round(override.lat or position.lat, COORDINATE_DECIMAL_COUNT),
        lng=round(override.lng or position.lon, COORDINATE_DECIMAL_COUNT),
        phone=parse_phone(get_text(tags, "phone", "contact:phone")),
        website=parse_website(get_text(tags, "website", "contact:website")),
        opening_hours=hours,
        sources={"hours": source} if hours else {},
    )


def merge_entry(entry: Entry, duplicate: Entry) -> None:
    """Fill what `entry` lacks from `duplicate`."""
    entry.name_th = entry.name_th or duplicate.name_th
    entry.cuisines = entry.cuisines or duplicate.cuisines
    entry.phone = entry.phone or duplicate.phone
    entry.website = entry.website or duplicate.website
    if entry.opening_hours is None:
        entry.opening_hours, entry.sources = duplicate.opening_hours, duplicate.sources
    if LATIN_LETTER.search(duplicate.name) and not LATIN_LETTER.search(entry.name):
        entry.name = duplicate.name
