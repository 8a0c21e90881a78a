"""Word-by-word translation from the dictionary."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from longtail.dictionary.senses import (
    MAX_TERM_CHARACTER_COUNT,
    MAX_TERM_WORD_COUNT,
    list_sentence_terms,
)
from longtail.dictionary.service import find_texts_by_term
from longtail.localization import Language
from longtail.phrasebook.words import (
    NUMBER,
    UNSPACED_LANGUAGES,
    has_negation,
    is_question,
    split_words,
)
from longtail.translator.numbers import convert_number

# Word order and senses go wrong too often in a longer text for a gloss to be of use.
MAX_TEXT_LENGTH = 200
# Articles, copulas and auxiliaries, which Thai does without.
OMITTED_WORDS = {
    Language.ENGLISH: "a an the am is are was were be do does did to of some any",
    Language.GERMAN: "der die das den dem ein eine einen einem einer bin ist sind",
}
# A capitalised word inside an English sentence, other than a weekday, stays as it is.
ENGLISH_NAME = re.compile(r"(?<=[a-z] )(?![A-Z][a-z]+day\b)[A-Z][a-z]+")
UNKNOWN_UNIT_COST = 3


class Gloss(NamedTuple):
    text: str
    romanised: str | None


class Segment(NamedTuple):
    source_text: str
    # The dictionary's texts, or None for an unknown word.
    texts: dict[str, str] | None


def list_spans(units: list[str], language: Language) -> Iterator[tuple[int, int, str]]:
    """Yield the start, end and text of each run of `units` that could be a term, by start."""
    is_unspaced = language in UNSPACED_LANGUAGES
    separator = "" if is_unspaced else " "
    max_length = MAX_TERM_CHARACTER_COUNT if is_unspaced else MAX_TERM_WORD_COUNT
    for start in range(len(units)):
        for end in range(start + 1, min(start + max_length, len(units)) + 1):
            yield start, end, separator.join(units[start:end])


def split_units(words: list[str], language: Language) -> list[str]:
    """Return the smallest parts of a term: words, or the characters of Thai and Chinese."""
    if language not in UNSPACED_LANGUAGES:
        return words
    return [unit for word in words for unit in ([word] if word.isascii() else word)]


def segment_units(units: list[str], language: Language) -> list[Segment]:
    """Cover `units` with as few dictionary terms and unknown units as possible."""
    spans = list(list_spans(units, language))
    terms = {text for *_, text in spans}
    if language is Language.ENGLISH and len(units) > 1:
        # Several words together have one sense, whereas a single word's depends on its sentence.
        terms = {term for term in terms if " " in term or term in list_sentence_terms()}
    texts_by_term = find_texts_by_term(terms, language)
    best_by_end: dict[int, tuple[int, list[Segment]]] = {0: (0, [])}
    for start, end, text in spans:
        texts = texts_by_term.get(text)
        if texts is None and end - start > 1:
            continue
        start_cost, segments = best_by_end[start]
        cost = start_cost + (1 if texts else UNKNOWN_UNIT_COST)
        if end not in best_by_end or cost < best_by_end[end][0]:
            best_by_end[end] = (cost, [*segments, Segment(text, texts)])
    return best_by_end[len(units)][1]


def build_gloss(text: str, source: Language, target: Language) -> Gloss | None:
    """Return None unless every word but names and numbers translates, negations included."""
    if len(text) > MAX_TEXT_LENGTH:
        return None
    omitted_words = OMITTED_WORDS.get(source, "").split()
    names = ENGLISH_NAME.findall(text) if source is Language.ENGLISH else []
    names_by_word = {name.lower(): name for name in names}
    segments = segment_units(split_units(split_words(text, source), source), source)
    parts: list[tuple[str, str]] = []
    for source_text, texts in segments:
        if source_text in omitted_words:
            continue
        target_text = texts.get(target, "") if texts else ""
        if has_negation(source_text, source) and not has_negation(target_text.lower(), target):
            return None
        if NUMBER.fullmatch(source_text):
            number = convert_number(source_text, source, target)
            parts.append((number, number))
        elif source_text in names_by_word:
            parts.append((names_by_word[source_text], names_by_word[source_text]))
        elif texts and target_text:
            parts.append((target_text, texts["romanised"]))
        else:
            return None
    if not parts or not any(segment.texts for segment in segments):
        return None
    ending = " ?" if is_question(text) else ""
    gloss_text = " ".join(part for part, _ in parts) + ending
    romanised = " ".join(part for _, part in parts) + ending
    return Gloss(gloss_text, romanised if target is Language.THAI else None)
