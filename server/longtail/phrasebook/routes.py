from apiflask import APIBlueprint
from flask import Response

from longtail.phrasebook.schemas import Phrasebook
from longtail.phrasebook.service import get_snapshot
from longtail.responses import build_snapshot_response

blueprint = APIBlueprint("phrasebook", __name__)


@blueprint.get("/phrasebook")
@blueprint.output(Phrasebook)
@blueprint.doc(responses={304: "The snapshot still has the ETag given in If-None-Match."})
def get_phrasebook() -> Response:
    """Return the phrases in every language, and the lessons, as one snapshot."""
    snapshot = get_snapshot()
    return build_snapshot_response(snapshot.gzipped_body, snapshot.etag)
