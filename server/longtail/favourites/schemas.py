from datetime import datetime

from longtail.favourites.models import TargetType
from longtail.schemas import ApiSchema


class Favourite(ApiSchema):
    target_type: TargetType
    target_id: str
    created_at: datetime


class FavouriteList(ApiSchema):
    items: list[Favourite]
