"""Import of `content/<region>/prices.yaml`."""

from pathlib import Path
from typing import Any, Self

from pydantic import Field, model_validator

from longtail.content_files import Choice, LoadedRecord, LocalizedText
from longtail.listings.records import SourcedListingRecord
from longtail.listings.service import import_listings
from longtail.price_guide.models import PriceCategory, PriceGuideItem
from longtail.regions.models import Region


class PriceRecord(SourcedListingRecord):
    category: Choice[PriceCategory]
    low_thb: int = Field(gt=0)
    high_thb: int = Field(le=1_000_000)
    detail: LocalizedText

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.low_thb > self.high_thb:
            raise ValueError(f"low_thb {self.low_thb} exceeds high_thb {self.high_thb}")
        return self


def build_columns(loaded: LoadedRecord[PriceRecord]) -> dict[str, Any]:
    record = loaded.record
    return {
        "category": record.category,
        "low_thb": record.low_thb,
        "high_thb": record.high_thb,
        "detail": record.detail.to_translations(),
        "source": record.to_source(),
    }


def import_prices(region: Region, region_directory: Path) -> int:
    path = region_directory / "prices.yaml"
    return import_listings(region, path, PriceRecord, PriceGuideItem, build_columns)
