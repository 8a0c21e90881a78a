from pydantic import Field

from longtail.content_files import ContentSchema, WebUrl


class PhotoRecord(ContentSchema):
    """An entry of a place's `photos` list."""

    file_name: str = Field(pattern=r"^[\w -][\w .-]*$")
    author: str
    licence: str
    licence_url: WebUrl | None = None
    source_page_url: WebUrl | None = None
    image_url: WebUrl | None = None
