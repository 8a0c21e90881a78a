"""The records of `content/phrasebook/`."""

import re
from typing import Self

from pydantic import ConfigDict, model_validator

from longtail.content_files import ContentRecord, ContentSchema, WebUrl
from longtail.phrasebook.schemas import NUMBER_SLOT, PRONOUN_SLOT, Particle
from longtail.schemas import Slug

PLACEHOLDER = re.compile(r"\{[^{}]*\}")
TERM_SLOTS = ("{dish}", "{allergen}", "{place}")
PRONOUN_FIELDS = ("th", "romanised")


class TermRecord(ContentRecord):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    en: str
    th: str
    romanised: str
    zh: str
    ru: str
    de: str
    rewordings: list[str] = []

    def get_texts(self) -> dict[str, str]:
        return self.model_dump(include={"en", "th", "romanised", "zh", "ru", "de"})


class TermsDocument(ContentSchema):
    dish: list[TermRecord] = []
    allergen: list[TermRecord] = []


class PhraseRecord(TermRecord):
    replies: list[Slug] = []
    is_reply: bool = False
    is_bare: bool = False

    @property
    def term_slot(self) -> str | None:
        return next((slot for slot in TERM_SLOTS if slot in self.en), None)

    @property
    def particle(self) -> Particle:
        if self.is_bare:
            return Particle.NONE
        return Particle.QUESTION if self.en.endswith("?") else Particle.STATEMENT

    @model_validator(mode="after")
    def validate_slots(self) -> Self:
        expected_slots = PLACEHOLDER.findall(self.en)
        allowed_slots = (NUMBER_SLOT, *TERM_SLOTS)
        if len(expected_slots) > 1 or not set(expected_slots) <= set(allowed_slots):
            raise ValueError(f"en may hold one of {', '.join(allowed_slots)}, got {self.en!r}")
        rewordings = [("rewordings", text) for text in self.rewordings]
        for field, text in [*self.get_texts().items(), *rewordings]:
            slots = PLACEHOLDER.findall(text)
            if field in PRONOUN_FIELDS:
                slots = [slot for slot in slots if slot != PRONOUN_SLOT]
            if slots != expected_slots:
                raise ValueError(f"{field} has the slots {slots}, but en has {expected_slots}")
        return self


class LessonTextRecord(ContentSchema):
    en: str
    th: str


class LessonRecord(ContentRecord):
    title: LessonTextRecord
    summary: LessonTextRecord
    note: LessonTextRecord | None = None
    phrase_ids: list[str]
    audio_urls: dict[str, WebUrl] = {}
