"""Building the snapshots that the catalog route serves."""

import gzip
import hashlib

from sqlalchemy import delete, func, select

from longtail.buses.service import serialize_bus_lines
from longtail.catalog.models import CatalogSnapshot
from longtail.catalog.schemas import Catalog
from longtail.day_passes.models import DayPass
from longtail.day_passes.service import serialize_day_passes
from longtail.events.models import Event
from longtail.events.service import serialize_events
from longtail.extensions import db
from longtail.guides.service import serialize_guides
from longtail.listings.service import serialize_withdrawn
from longtail.localization import CONTENT_LANGUAGES, Language
from longtail.photos.service import serialize_photos_by_place_id
from longtail.places.schemas import WithdrawnPlace
from longtail.places.service import list_places, serialize_place
from longtail.price_guide.service import serialize_prices
from longtail.regions import service as regions
from longtail.regions.models import Region
from longtail.trails.models import Trail
from longtail.trails.service import serialize_trails
from longtail.videos.service import serialize_cams, serialize_videos

ETAG_LENGTH = 32
PUBLISH_LOCK_ID = 1


def build_catalog(region: Region, language: Language) -> Catalog:
    today = regions.get_local_date(region)
    photos = serialize_photos_by_place_id(region)
    return Catalog(
        region_id=region.id,
        language=language,
        regions=[regions.serialize_region(item, language) for item in regions.list_regions()],
        areas=[regions.serialize_area(area, language) for area in regions.list_areas(region)],
        places=[
            serialize_place(place, language=language, today=today, photos=photos.get(place.id))
            for place in list_places(region)
        ],
        withdrawn_places=[
            WithdrawnPlace.model_validate(place) for place in list_places(region, is_withdrawn=True)
        ],
        events=serialize_events(region, language, today),
        withdrawn_events=serialize_withdrawn(Event, region, language),
        day_passes=serialize_day_passes(region, language, today),
        withdrawn_day_passes=serialize_withdrawn(DayPass, region, language),
        trails=serialize_trails(region, language),
        withdrawn_trails=serialize_withdrawn(Trail, region, language),
        prices=serialize_prices(region, language),
        guides=serialize_guides(region, language),
        videos=serialize_videos(region, language),
        cams=serialize_cams(region, language),
        bus_lines=serialize_bus_lines(region, language),
    )


def publish_catalogs() -> None:
    """Replace the snapshots of all live regions. Unchanged content keeps its ETag."""
    # Serialises concurrent publishers, so that the last to commit has read the latest content.
    db.session.execute(select(func.pg_advisory_xact_lock(PUBLISH_LOCK_ID)))
    db.session.execute(delete(CatalogSnapshot))
    for region in regions.list_live_regions():
        for language in CONTENT_LANGUAGES:
            body = build_catalog(region, language).model_dump_json(exclude_defaults=True).encode()
            snapshot = CatalogSnapshot(
                region_id=region.id,
                language=language,
                etag=hashlib.sha256(body).hexdigest()[:ETAG_LENGTH],
                gzipped_body=gzip.compress(body),
            )
            db.session.add(snapshot)
