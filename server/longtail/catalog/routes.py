import gzip

from apiflask import APIBlueprint
from flask import Response, request

from longtail.catalog.cache import find_snapshot
from longtail.catalog.schemas import Catalog, CatalogQuery
from longtail.errors import ApiError

blueprint = APIBlueprint("catalog", __name__)


@blueprint.get("/regions/<slug:region_id>/catalog")
@blueprint.input(CatalogQuery, location="query")
@blueprint.output(Catalog)
@blueprint.doc(responses={304: "The snapshot still has the ETag given in If-None-Match."})
def get_catalog(region_id: str, query_data: CatalogQuery) -> Response:
    """Return a live region's public content as one snapshot."""
    snapshot = find_snapshot(region_id, query_data.language)
    if snapshot is None:
        raise ApiError(404, "not_found")

    # The ETag is weak because the gzipped and the plain body share it.
    headers = {
        "ETag": f'W/"{snapshot.etag}"',
        "Cache-Control": "no-cache",
        "Vary": "Accept-Encoding",
    }
    if request.if_none_match.contains_weak(snapshot.etag):
        return Response(status=304, headers=headers)
    if request.accept_encodings["gzip"]:
        headers["Content-Encoding"] = "gzip"
        return Response(snapshot.gzipped_body, headers=headers, mimetype="application/json")
    body = gzip.decompress(snapshot.gzipped_body)
    return Response(body, headers=headers, mimetype="application/json")
