from typing import Literal

from longtail.members.schemas import Member
from longtail.schemas import ApiSchema


class Friendship(ApiSchema):
    member: Member
    state: Literal["accepted", "incoming", "outgoing", "blocked"]


class FriendshipList(ApiSchema):
    items: list[Friendship]
