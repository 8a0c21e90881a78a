from apiflask import APIBlueprint
from flask import Response

from longtail.errors import ApiError
from longtail.extensions import db, limiter
from longtail.regions.service import get_live_region
from longtail.responses import build_snapshot_response
from longtail.routing import service
from longtail.routing.schemas import Directions, DirectionsQuery, WalkingGraph, parse_position

blueprint = APIBlueprint("routing", __name__)


@blueprint.get("/directions")
@limiter.limit("120 per minute")
@blueprint.input(DirectionsQuery, location="query")
@blueprint.output(Directions)
def get_directions(query_data: DirectionsQuery) -> Directions:
    """Return the fastest route by car. It ignores one-way streets, so it is not for navigation."""
    origin, destination = parse_position(query_data.origin), parse_position(query_data.destination)
    graph_path = service.find_driving_graph_path_at(origin)
    # Requests that wait for the router must not hold the pool's database connections.
    db.session.close()
    return service.fetch_directions(graph_path, origin, destination)


@blueprint.get("/regions/<slug:region_id>/walking-graph")
@blueprint.output(WalkingGraph)
@blueprint.doc(responses={304: "The graph still has the ETag given in If-None-Match."})
def get_walking_graph(region_id: str) -> Response:
    """Return the graph on which the app routes on foot; 404 for a region without one."""
    path = service.find_walking_graph_path(get_live_region(region_id))
    if path is None:
        raise ApiError(404, "walking_graph_unavailable")

    return build_snapshot_response(path.read_bytes(), path.name)
