from enum import StrEnum
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from longtail.listings.models import Listing
from longtail.regions.models import Scene


class GuideTopic(StrEnum):
    ARRIVAL = "arrival"
    TRANSPORT = "transport"
    FOOD = "food"
    CULTURE = "culture"
    SAFETY = "safety"
    LIVING = "living"


class Guide(Listing):
    __tablename__ = "guides"

    topic: Mapped[GuideTopic]
    scene: Mapped[Scene]
    summary: Mapped[dict[str, str]]
    body: Mapped[dict[str, str]]
    # `{title, url, date}` of each page behind the guide's prices and legal facts.
    sources: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
