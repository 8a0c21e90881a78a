from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from longtail.errors import ApiError
from longtail.extensions import db
from longtail.geodata.mercator import Tile
from longtail.tiles import service
from longtail.tiles.palette import Style

# A tile's URL stays the same when the map changes, so clients revalidate it daily.
TILE_MAX_AGE_S = 24 * 3600

blueprint = APIBlueprint("tiles", __name__)


@blueprint.get("/tiles/<slug:style>/<int:z>/<int:x>/<int:y>.png")
@blueprint.output(FileSchema(), content_type="image/png")
@blueprint.doc(responses={304: "The tile still has the ETag given in If-None-Match."})
def get_tile(style: str, z: int, x: int, y: int) -> Response:
    """Return a 512 px XYZ tile of a live region: style `light` or `dark`, zoom 8 to 17."""
    tile = Tile(z, x, y)
    tile_set = service.find_tile_set(tile) if style in list(Style) else None
    if tile_set is None:
        raise ApiError(404, "not_found")

    headers = {"ETag": f'"{tile_set.digest}"', "Cache-Control": f"public, max-age={TILE_MAX_AGE_S}"}
    if request.if_none_match.contains_weak(tile_set.digest):
        return Response(status=304, headers=headers)
    # Requests that wait for the renderer must not hold the pool's database connections.
    db.session.close()
    data = service.fetch_tile(tile_set, tile, Style(style))
    return Response(data, headers=headers, mimetype="image/png")
