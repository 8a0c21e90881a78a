"""Finding the entries whose text equals a request's, apart from case and punctuation."""

import re
from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from longtail.localization import Language
from longtail.phrasebook.schemas import NUMBER_SLOT, PRONOUN_SLOT
from longtail.phrasebook.words import NUMBER, UNSPACED_LANGUAGES, is_question, split_words
from longtail.translator.entries import Entry

MAX_NUMBER_COUNT = 3
THAI_PRONOUNS = ("ผม", "ฉัน", "ดิฉัน")
OPTIONAL_WORDS = frozenset({"please", "a", "an", "the", "bitte", "пожалуйста"})
ENGLISH_NUMBERS = "one two three four five six seven eight nine ten eleven twelve"
DIGITS_BY_WORD = {word: str(value) for value, word in enumerate(ENGLISH_NUMBERS.split(), start=1)}
EQUIVALENTS = DIGITS_BY_WORD | {
    "could": "can",
    "picture": "photo",
    "larger": "bigger",
    "restroom": "toilet",
    "okay": "ok",
}
# "No, sugar please" asks for sugar, and "No sugar please" refuses it.
DETACHED_NEGATION = re.compile(
    r"(?:\b(?:no|nein|нет|не)|ไม่|不)\s*[,.!;，。！]+\s*\w", re.IGNORECASE
)


class Match(NamedTuple):
    entry: Entry
    # The value of the entry's number slot, or "" when it has none.
    number: str


class IndexedText(NamedTuple):
    entry: Entry
    is_rewording: bool
    has_detached_negation: bool


def split_key_words(text: str, language: Language) -> list[str]:
    return [EQUIVALENTS.get(word, word) for word in split_words(text, language)]


def build_key(words: Iterable[str], language: Language) -> str:
    if language in UNSPACED_LANGUAGES:
        return "".join(f" {word} " if NUMBER.fullmatch(word) else word for word in words)
    return " ".join(words)


def remove_optional_words(words: list[str]) -> list[str]:
    return [word for word in words if word not in OPTIONAL_WORDS]


def list_wordings(entry: Entry, language: Language) -> list[tuple[str, bool]]:
    """Return each text that stands for `entry`, and whether it is a rewording."""
    text = entry.texts[language]
    if PRONOUN_SLOT in text:
        return [(text.replace(PRONOUN_SLOT, pronoun), False) for pronoun in THAI_PRONOUNS]
    rewordings = entry.rewordings if language is Language.ENGLISH else ()
    return [(text, False), *((rewording, True) for rewording in rewordings)]


class ExactIndex:
    def __init__(self, entries: Iterable[Entry], language: Language) -> None:
        self.language = language
        self.texts_by_key: dict[str, list[IndexedText]] = defaultdict(list)
        self.texts_by_short_key: dict[str, list[IndexedText]] = defaultdict(list)
        for entry in entries:
            for text, is_rewording in list_wordings(entry, language):
                indexed = IndexedText(entry, is_rewording, bool(DETACHED_NEGATION.search(text)))
                words = split_key_words(text, language)
                short_key = build_key(remove_optional_words(words), language)
                self.texts_by_key[build_key(words, language)].append(indexed)
                self.texts_by_short_key[short_key].append(indexed)

    def find_matches(self, text: str) -> list[Match]:
        """Return the closest matches. More than one means that `text` may be ambiguous."""
        words = split_key_words(text, self.language)
        lookups = [
            (self.texts_by_key, words),
            (self.texts_by_short_key, remove_optional_words(words)),
        ]
        for texts_by_key, key_words in lookups:
            for key, number in self.list_keys(key_words):
                if entries := self.select_entries(texts_by_key.get(key, []), text):
                    return [Match(entry, number) for entry in entries]
        return []

    def list_keys(self, words: list[str]) -> list[tuple[str, str]]:
        """Return the literal key, then the keys with one number as the slot, and that number."""
        if not words or NUMBER_SLOT in words:
            return []
        keys = [(build_key(words, self.language), "")]
        number_indexes = [index for index, word in enumerate(words) if NUMBER.fullmatch(word)]
        for index in number_indexes[:MAX_NUMBER_COUNT]:
            template_words = [*words[:index], NUMBER_SLOT, *words[index + 1 :]]
            keys.append((build_key(template_words, self.language), words[index]))
        return keys

    def select_entries(self, candidates: list[IndexedText], text: str) -> list[Entry]:
        """Among texts with one key, prefer the same punctuation, then a phrase's own text."""
        has_detached_negation = bool(DETACHED_NEGATION.search(text))
        if has_detached_negation:
            candidates = [item for item in candidates if item.has_detached_negation]

        def compute_cost(item: IndexedText) -> tuple[bool, bool, bool]:
            # Thai is written without question marks, so their absence does not mark a statement.
            is_mood_known = self.language is not Language.THAI or is_question(text)
            is_same_mood = is_question(text) == is_question(item.entry.texts["en"])
            return (
                item.has_detached_negation != has_detached_negation,
                is_mood_known and not is_same_mood,
                item.is_rewording,
            )

        lowest_cost = min(map(compute_cost, candidates), default=None)
        entries = (item.entry for item in candidates if compute_cost(item) == lowest_cost)
        return list(dict.fromkeys(entries))
