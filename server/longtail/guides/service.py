from longtail.guides import schemas
from longtail.guides.models import Guide
from longtail.listings.service import list_listings
from longtail.localization import Language, localize_text
from longtail.regions.models import Region


def serialize_guides(region: Region, language: Language) -> list[schemas.Guide]:
    return [
        schemas.Guide(
            id=guide.id,
            title=localize_text(guide.title, language),
            topic=guide.topic,
            scene=guide.scene,
            summary=localize_text(guide.summary, language),
            body=localize_text(guide.body, language),
            language=language if language in guide.body else Language.ENGLISH,
            sources=[
                source | {"title": localize_text(source["title"], language)}
                for source in guide.sources
            ],
        )
        for guide in list_listings(Guide, region)
    ]
