from pydantic import Field

from longtail.schemas import ApiSchema


class Photo(ApiSchema):
    thumbnail_url: str = Field(description="Path on this server; at most 640 px.")
    url: str = Field(description="Path on this server; at most 1280 px.")
    author: str
    licence: str
    licence_url: str | None = None
    source_page_url: str | None = None
