from apiflask import APIBlueprint, FileSchema
from flask import Response, send_from_directory

from longtail.images import IMAGE_MAX_AGE_S
from longtail.photos.variants import get_variant_directory
from longtail.responses import FILE_RESPONSES

blueprint = APIBlueprint("photos", __name__)


@blueprint.get("/photos/<slug:name>.webp")
@blueprint.output(FileSchema(), content_type="image/webp")
@blueprint.doc(responses=FILE_RESPONSES)
def get_photo(name: str) -> Response:
    """Return a resized photo that the catalog links to."""
    return send_from_directory(
        get_variant_directory(), f"{name}.webp", mimetype="image/webp", max_age=IMAGE_MAX_AGE_S
    )
