from enum import StrEnum

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from longtail.localization import Language
from longtail.schemas import ApiSchema, MultilineText

MAX_TEXT_LENGTH = 1000


class Speaker(StrEnum):
    MALE = "male"
    FEMALE = "female"


class TranslationSource(StrEnum):
    PHRASEBOOK = "phrasebook"
    MACHINE_TRANSLATION = "machine_translation"
    DICTIONARY = "dictionary"
    NONE = "none"


class TranslationRequest(ApiSchema):
    text: MultilineText = Field(max_length=MAX_TEXT_LENGTH)
    source_language: Language
    target_language: Language
    speaker: Speaker | None = Field(None, description="Selects the Thai pronoun and particle.")

    @field_validator("target_language")
    @classmethod
    def validate_target(cls, language: Language, info: ValidationInfo) -> Language:
        if language is info.data.get("source_language"):
            raise PydanticCustomError("same_language", "targetLanguage equals sourceLanguage")
        return language


class TranslationSuggestion(ApiSchema):
    """A similar phrase. `text` translates `sourceText`, and not the request's text."""

    phrase_id: str | None
    source_text: str
    text: str
    romanised: str | None


class Translation(ApiSchema):
    text: str | None
    romanised: str | None
    translation_source: TranslationSource
    phrase_id: str | None
    suggestions: list[TranslationSuggestion]
