from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from longtail.listings.models import Listing


class PriceCategory(StrEnum):
    FOOD = "food"
    DRINK = "drink"
    TRANSPORT = "transport"
    BOAT = "boat"
    BEACH = "beach"
    WELLNESS = "wellness"
    SERVICE = "service"


class PriceGuideItem(Listing):
    __tablename__ = "price_guide_items"
    __table_args__ = (CheckConstraint("low_thb BETWEEN 1 AND high_thb", name="range_ordered"),)

    category: Mapped[PriceCategory]
    low_thb: Mapped[int]
    high_thb: Mapped[int]
    detail: Mapped[dict[str, str]]
    source: Mapped[dict[str, str]]
