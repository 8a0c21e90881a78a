from apiflask import APIBlueprint

from longtail.extensions import limiter
from longtail.translator.schemas import Translation, TranslationRequest
from longtail.translator.service import translate_text

blueprint = APIBlueprint("translator", __name__)


@blueprint.post("/translations")
@limiter.limit("120 per minute")
@blueprint.input(TranslationRequest)
@blueprint.output(Translation)
def create_translation(json_data: TranslationRequest) -> Translation:
    """Translate a text by the first source that can. Nothing is stored."""
    return translate_text(json_data)
