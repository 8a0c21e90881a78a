from longtail.listings.service import list_listings
from longtail.localization import Language, localize_text
from longtail.price_guide import schemas
from longtail.price_guide.models import PriceGuideItem
from longtail.regions.models import Region


def serialize_prices(region: Region, language: Language) -> list[schemas.PriceGuideItem]:
    return [
        schemas.PriceGuideItem(
            id=item.id,
            title=localize_text(item.title, language),
            category=item.category,
            low_thb=item.low_thb,
            high_thb=item.high_thb,
            detail=localize_text(item.detail, language),
            source=item.source,
        )
        for item in list_listings(PriceGuideItem, region)
    ]
