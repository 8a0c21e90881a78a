from longtail.localization import Language
from longtail.places.schemas import Place, WithdrawnPlace
from longtail.regions.schemas import Area, Region
from longtail.schemas import ApiSchema


class CatalogQuery(ApiSchema):
    language: Language = Language.ENGLISH


class Catalog(ApiSchema):
    """A region's public content. `places` is in recommended order."""

    region_id: str
    language: Language
    regions: list[Region]
    areas: list[Area]
    places: list[Place]
    withdrawn_places: list[WithdrawnPlace]
