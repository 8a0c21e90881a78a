from pydantic import Field

from longtail.places.schemas import Source
from longtail.price_guide.models import PriceCategory
from longtail.schemas import ApiSchema


class PriceGuideItem(ApiSchema):
    id: str
    title: str
    category: PriceCategory
    low_thb: int
    high_thb: int
    detail: str = Field(description="What the price buys, and where it was seen.")
    source: Source
