from pathlib import Path

from longtail.packs.content import import_packs
from longtail.photos.service import import_photo_files
from longtail.places.content import import_places
from longtail.regions.content import import_areas, import_regions
from longtail.regions.models import Region, RegionStatus
from longtail.tiles.sources import import_overview


def import_region_content(region: Region, region_directory: Path) -> dict[str, int]:
    """Import each kind of content, in dependency order. Returns the record count per kind."""
    return {
        "areas": import_areas(region, region_directory),
        "places": import_places(region, region_directory),
        "own photos": import_photo_files(region, region_directory / "photos"),
        "map labels": import_overview(region, region_directory / "map"),
        "packs": import_packs(region, region_directory),
    }


def import_content(content_directory: Path) -> dict[str, dict[str, int]]:
    """Import every live region. Returns the record counts per region id."""
    return {
        region.id: import_region_content(region, content_directory / region.id)
        for region in import_regions(content_directory)
        if region.status is RegionStatus.LIVE
    }
