from enum import StrEnum

from pydantic import Field

from longtail.schemas import ApiSchema

NUMBER_SLOT = "{number}"
PRONOUN_SLOT = "{I}"


class Particle(StrEnum):
    """The kind of polite particle that ends a Thai sentence."""

    STATEMENT = "statement"
    QUESTION = "question"
    NONE = "none"


class PhraseTexts(ApiSchema):
    """Each text may hold `{number}`, and `th` may hold the speaker's pronoun as `{I}`."""

    en: str
    th: str
    zh: str
    ru: str
    de: str


class Phrase(ApiSchema):
    id: str
    topic: str
    texts: PhraseTexts
    romanised: str
    rewordings: list[str] = Field(description="Other English texts with the same meaning.")
    reply_ids: list[str]
    is_reply: bool
    is_expanded: bool = Field(description="Built from a template and a dish, allergen or place.")
    particle: Particle


class LessonText(ApiSchema):
    en: str
    th: str


class LessonPhrase(ApiSchema):
    phrase_id: str
    audio_url: str | None


class Lesson(ApiSchema):
    id: str
    title: LessonText
    summary: LessonText
    note: LessonText | None
    phrases: list[LessonPhrase]


class Phrasebook(ApiSchema):
    phrases: list[Phrase]
    lessons: list[Lesson]
