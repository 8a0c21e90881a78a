"""The common form of curated phrases and Tatoeba sentences."""

import re
from dataclasses import dataclass

from longtail.dictionary.models import ExampleSentence
from longtail.localization import Language
from longtail.phrasebook.schemas import NUMBER_SLOT, PRONOUN_SLOT, Particle, Phrase
from longtail.phrasebook.words import is_question
from longtail.translator.politeness import (
    apply_speaker_to_romanised,
    apply_speaker_to_script,
    remove_sentence_ending,
)
from longtail.translator.schemas import Speaker

FIRST_PERSON = re.compile(r"\b(?:I|[Mm]e|[Mm]y|[Mm]ine)\b")
THAI_PRONOUN = re.compile("ดิฉัน|ฉัน|ผม")
# ผม also means hair.
HAIR = re.compile("hair|wig|bald|blond|barber|shampoo|comb", re.IGNORECASE)


@dataclass(frozen=True, eq=False)
class Entry:
    texts: dict[str, str]
    particle: Particle
    # The remaining fields are empty for a Tatoeba sentence.
    phrase_id: str | None = None
    romanised: str | None = None
    rewordings: tuple[str, ...] = ()

    @property
    def has_number_slot(self) -> bool:
        return NUMBER_SLOT in self.texts[Language.ENGLISH]

    def render_text(self, language: Language, speaker: Speaker | None, number: str) -> str:
        text = self.texts[language].replace(NUMBER_SLOT, number)
        if language is Language.THAI:
            return apply_speaker_to_script(text, self.particle, speaker)
        return text

    def render_romanised(self, speaker: Speaker | None, number: str) -> str | None:
        if self.romanised is None:
            return None
        text = self.romanised.replace(NUMBER_SLOT, number)
        return apply_speaker_to_romanised(text, self.particle, speaker)


def build_phrase_entry(phrase: Phrase) -> Entry:
    return Entry(
        texts=phrase.texts.model_dump(),
        particle=phrase.particle,
        phrase_id=phrase.id,
        romanised=phrase.romanised,
        rewordings=tuple(phrase.rewordings),
    )


def build_sentence_entry(sentence: ExampleSentence) -> Entry:
    thai = remove_sentence_ending(sentence.thai)
    if FIRST_PERSON.search(sentence.english) and not HAIR.search(sentence.english):
        thai = THAI_PRONOUN.sub(PRONOUN_SLOT, thai)
    return Entry(
        texts={Language.ENGLISH: sentence.english, Language.THAI: thai},
        particle=Particle.QUESTION if is_question(sentence.english) else Particle.STATEMENT,
    )
