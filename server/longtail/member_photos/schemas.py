from uuid import UUID

from apiflask.fields import UploadFile

from longtail.schemas import ApiSchema


class MemberPhotoUpload(ApiSchema):
    photo: UploadFile


class MemberPhoto(ApiSchema):
    id: UUID
    url: str
    thumbnail_url: str
    width_px: int
    height_px: int
