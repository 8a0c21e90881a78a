from datetime import datetime
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from longtail.accounts.models import MAX_DISPLAY_NAME_LENGTH, MemberRole
from longtail.localization import Language
from longtail.schemas import ApiSchema, SingleLineText

# EmailStr removes surrounding whitespace.
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]


class SignInCodeRequest(ApiSchema):
    email: EmailAddress


class SessionRequest(ApiSchema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class Profile(ApiSchema):
    id: UUID
    email: str
    display_name: str
    avatar_url: str | None
    language: Language
    home_country: CountryCode | None = Field(description="ISO 3166-1 alpha-2 code.")
    role: MemberRole
    created_at: datetime


class ProfileUpdate(ApiSchema):
    display_name: SingleLineText = Field(max_length=MAX_DISPLAY_NAME_LENGTH)
    language: Language
    home_country: CountryCode | None
    role: MemberRole | None = Field(default=None, description="Omit it to keep the stored one.")


class AvatarUpload(ApiSchema):
    photo: UploadFile


class SessionResponse(ApiSchema):
    token: str
    profile: Profile
