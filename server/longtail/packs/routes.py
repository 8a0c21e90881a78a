from apiflask import APIBlueprint, FileSchema
from flask import Response, send_from_directory

from longtail.localization import get_request_language
from longtail.packs.builder import get_archive_directory
from longtail.packs.schemas import MapPackList
from longtail.packs.service import serialize_built_packs
from longtail.regions.service import get_live_region
from longtail.responses import FILE_RESPONSES

# An archive's URL contains its checksum, so its content never changes.
ARCHIVE_MAX_AGE_S = 365 * 24 * 3600

blueprint = APIBlueprint("packs", __name__)


@blueprint.get("/regions/<slug:region_id>/packs")
@blueprint.output(MapPackList)
def list_packs(region_id: str) -> MapPackList:
    """Return the region's packs that have been built, the base pack first."""
    region = get_live_region(region_id)
    return MapPackList(items=serialize_built_packs(region, get_request_language()))


@blueprint.get("/packs/<slug:sha256>.zip")
@blueprint.output(FileSchema(), content_type="application/zip")
@blueprint.doc(responses=FILE_RESPONSES)
def get_pack_archive(sha256: str) -> Response:
    """Return the archive that a pack links to. Range requests are supported."""
    return send_from_directory(
        get_archive_directory(),
        f"{sha256}.zip",
        mimetype="application/zip",
        max_age=ARCHIVE_MAX_AGE_S,
    )
