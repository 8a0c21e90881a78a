"""The Thai pronoun and polite particle, which depend on the speaker."""

from typing import NamedTuple

from longtail.phrasebook.schemas import PRONOUN_SLOT, Particle
from longtail.phrasebook.words import THAI_PARTICLE
from longtail.translator.schemas import Speaker


class ThaiWord(NamedTuple):
    script: str
    romanised: str


PRONOUNS = {
    Speaker.MALE: ThaiWord("ผม", "phǒm"),
    Speaker.FEMALE: ThaiWord("ฉัน", "chǎn"),
    None: ThaiWord("ฉัน", "chǎn"),
}
PARTICLES: dict[tuple[Speaker | None, Particle], ThaiWord] = {
    (Speaker.MALE, Particle.STATEMENT): ThaiWord("ครับ", "khráp"),
    (Speaker.MALE, Particle.QUESTION): ThaiWord("ครับ", "khráp"),
    (Speaker.FEMALE, Particle.STATEMENT): ThaiWord("ค่ะ", "khâ"),
    (Speaker.FEMALE, Particle.QUESTION): ThaiWord("คะ", "khá"),
}


def apply_speaker_to_script(text: str, particle: Particle, speaker: Speaker | None) -> str:
    text = text.replace(PRONOUN_SLOT, PRONOUNS[speaker].script)
    word = PARTICLES.get((speaker, particle))
    return text + word.script if word else text


def apply_speaker_to_romanised(text: str, particle: Particle, speaker: Speaker | None) -> str:
    text = text.replace(PRONOUN_SLOT, PRONOUNS[speaker].romanised)
    word = PARTICLES.get((speaker, particle))
    return f"{text} {word.romanised}" if word else text


def remove_sentence_ending(thai_text: str) -> str:
    """Remove particles and final punctuation from third-party Thai, unless that is all of it."""
    return THAI_PARTICLE.sub("", thai_text).rstrip(" .!?") or thai_text
