from pathlib import Path

from longtail.buses.content import import_bus_lines
from longtail.content_paths import find_path
from longtail.day_passes.content import import_day_passes
from longtail.events.content import import_events
from longtail.guides.content import import_guides
from longtail.packs.content import import_packs
from longtail.photos.service import import_photo_files
from longtail.phrasebook.content import import_phrasebook
from longtail.places.content import import_places
from longtail.price_guide.content import import_prices
from longtail.regions.content import import_areas, import_regions
from longtail.regions.models import Region, RegionStatus
from longtail.tiles.sources import import_overview
from longtail.trails.content import import_trails
from longtail.videos.content import import_cams, import_videos


def import_region_content(region: Region, region_directory: Path) -> dict[str, int]:
    """Import each kind of content, in dependency order. Returns the record count per kind."""
    return {
        "areas": import_areas(region, region_directory),
        "places": import_places(region, region_directory),
        "own photos": import_photo_files(region, find_path(region_directory, "photos")),
        "map labels": import_overview(region, find_path(region_directory, "map")),
        "packs": import_packs(region, region_directory),
        "trails": import_trails(region, region_directory),
        "events": import_events(region, region_directory),
        "day passes": import_day_passes(region, region_directory),
        "prices": import_prices(region, region_directory),
        "guides": import_guides(region, region_directory),
        "videos": import_videos(region, region_directory),
        "cams": import_cams(region, region_directory),
        "bus lines": import_bus_lines(region, region_directory),
    }


def import_content(content_directory: Path) -> dict[str, dict[str, int]]:
    """Import every live region, then the phrasebook. Returns the record counts per directory."""
    counts = {
        region.id: import_region_content(region, content_directory / region.id)
        for region in import_regions(content_directory)
        if region.status is RegionStatus.LIVE
    }
    return counts | {"phrasebook": import_phrasebook(content_directory / "phrasebook")}
