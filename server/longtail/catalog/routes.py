from apiflask import APIBlueprint
from flask import Response

from longtail.catalog.cache import find_snapshot
from longtail.catalog.schemas import Catalog, CatalogQuery
from longtail.errors import ApiError
from longtail.localization import get_content_language
from longtail.responses import build_snapshot_response

blueprint = APIBlueprint("catalog", __name__)


@blueprint.get("/regions/<slug:region_id>/catalog")
@blueprint.input(CatalogQuery, location="query")
@blueprint.output(Catalog)
@blueprint.doc(responses={304: "The snapshot still has the ETag given in If-None-Match."})
def get_catalog(region_id: str, query_data: CatalogQuery) -> Response:
    """Return a live region's public content as one snapshot, in Thai or else English."""
    snapshot = find_snapshot(region_id, get_content_language(query_data.language))
    if snapshot is None:
        raise ApiError(404, "not_found")
    return build_snapshot_response(snapshot.gzipped_body, snapshot.etag)
