"""Choosing one sense per term from the Volubilis dictionary and our own common words."""

import re
from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from pathlib import Path
from typing import NamedTuple

from longtail.content_files import ContentError
from longtail.dictionary.tsv import read_rows
from longtail.localization import Language
from longtail.phrasebook.words import UNSPACED_LANGUAGES, split_words

COMMON_WORDS_PATH = Path(__file__).with_name("common_words.tsv")
MAX_TERM_WORD_COUNT = 3
MAX_TERM_CHARACTER_COUNT = 20
LANGUAGES = tuple(Language)
# In the order of LANGUAGES.
TEXT_COLUMNS = ("english", "thai", "chinese", "russian", "german")
COLUMNS = ("level", "usage", "part_of_speech", "domain", "french", "romanisation", *TEXT_COLUMNS)
# Lower is more common. Levels that are not listed, such as the rare words of `X`, are skipped.
RANKS_BY_LEVEL = {
    "A0 B": 1,
    "A1 B": 2,
    "A2 I": 3,
    "I": 3,
    "A2 M": 4,
    "M": 4,
    "A2 S": 5,
    "S": 5,
    "A2 U": 6,
    "U": 7,
}
MAX_BASIC_COST = 1
# Later alternatives of a sense are loose equivalents.
MAX_ALTERNATIVE_COUNT = 3
POSITION_COST = 2
# A sense within this cost of the best one is common enough to be the one that a sentence means.
AMBIGUITY_COST_MARGIN = 3
# A costlier sense is often literary or figurative, as "heated" for angry. A noun seldom is.
MAX_NOUN_COST = 7
MAX_OTHER_COST = 4
# Any other usage note marks a word as vulgar, royal, obsolete, regional or gendered.
NEUTRAL_USAGES = ("", "(oral)", "(form.)")
SINGLE_WORD_PARTS_OF_SPEECH = ("n.", "v.", "adj.", "adv.")
TRAVEL_DOMAIN = re.compile("TOURIST|HOTEL|CULINA|MEDIC")
AMBIGUOUS_WORDS_PATH = Path(__file__).with_name("ambiguous_words.txt")
# English words whose sense depends on the sentence. Only our own common words translate them.
AMBIGUOUS_WORDS = frozenset(AMBIGUOUS_WORDS_PATH.read_text(encoding="utf-8").split())
SENTENCE_WORDS_PATH = Path(__file__).with_name("sentence_words.txt")
# English words whose best dictionary sense is the one that a traveller's sentence means.
SENTENCE_WORDS = frozenset(SENTENCE_WORDS_PATH.read_text(encoding="utf-8").split())
ANNOTATION = re.compile(r"\([^)]*\)|\[[^]]*\]")
ALTERNATIVE_SEPARATOR = re.compile(r";| = | / ")


TermKey = tuple[Language, str]


class Sense(NamedTuple):
    rank: int
    # The part of speech without its qualifiers: `n` for both `n.` and `n. exp.`.
    word_class: str
    # Senses that share a French translation are synonyms. No other column is as complete.
    french_texts: frozenset[str]
    alternatives_by_language: dict[Language, list[str]]
    # The first alternative of each language, and `romanised`.
    texts: dict[str, str]


class Candidate(NamedTuple):
    """A sense of a term. `cost` is low when the sense is basic and lists the term early."""

    cost: int
    frequency: int
    sense: Sense


def split_alternatives(cell: str) -> list[str]:
    alternatives = map(str.strip, ALTERNATIVE_SEPARATOR.split(ANNOTATION.sub("", cell)))
    # An ellipsis or an outer hyphen marks a pattern or an affix.
    return [text for text in alternatives if text and text == text.strip("-") and "..." not in text]


def build_sense(
    romanisation: str, cells: list[str], rank: int = 0, part_of_speech: str = "", french: str = ""
) -> Sense:
    alternatives_by_language = {
        language: alternatives
        for language, cell in zip(LANGUAGES, cells, strict=True)
        if cell and (alternatives := split_alternatives(cell))
    }
    texts: dict[str, str] = {key: values[0] for key, values in alternatives_by_language.items()}
    texts["romanised"] = next(iter(split_alternatives(romanisation)), "")
    word_class = part_of_speech.partition(".")[0]
    french_texts = frozenset(split_alternatives(french))
    return Sense(rank, word_class, french_texts, alternatives_by_language, texts)


def is_useful(level: str, usage: str, part_of_speech: str, domain: str) -> bool:
    if level not in RANKS_BY_LEVEL or usage not in NEUTRAL_USAGES:
        return False
    is_rare_expression = level == "U" and part_of_speech not in SINGLE_WORD_PARTS_OF_SPEECH
    return not is_rare_expression or TRAVEL_DOMAIN.search(domain) is not None


def read_senses(volubilis_path: Path) -> Iterator[Sense]:
    for level, usage, part_of_speech, domain, french, romanisation, *cells in read_rows(
        volubilis_path, COLUMNS
    ):
        if is_useful(level, usage, part_of_speech, domain):
            sense = build_sense(romanisation, cells, RANKS_BY_LEVEL[level], part_of_speech, french)
            if Language.THAI in sense.texts and Language.ENGLISH in sense.texts:
                yield sense


def read_frequencies(path: Path) -> dict[str, int]:
    try:
        return {word: int(count) for word, count in read_rows(path, ("word", "count"))}
    except ValueError as error:
        raise ContentError(f"{path}: {error}") from error


def build_term(text: str, language: Language) -> str:
    return text if language in UNSPACED_LANGUAGES else " ".join(split_words(text, language))


def build_dictionary_term(text: str, language: Language) -> str | None:
    """Return the lookup key of a Volubilis text, or None when a gloss must not use it."""
    if language in UNSPACED_LANGUAGES:
        return text if len(text) <= MAX_TERM_CHARACTER_COUNT and " " not in text else None
    if language is not Language.ENGLISH:
        return build_term(text, language) if text.count(" ") < MAX_TERM_WORD_COUNT else None
    words = text.lower().removeprefix("be ").replace("-", " ").split()
    is_usable = len(words) <= MAX_TERM_WORD_COUNT and AMBIGUOUS_WORDS.isdisjoint(words)
    return " ".join(words) if is_usable and "".join(words).isalpha() else None


def collect_candidates(
    volubilis_path: Path, frequencies: dict[str, int]
) -> dict[TermKey, list[Candidate]]:
    candidates_by_key = defaultdict(list)
    for sense in read_senses(volubilis_path):
        frequency = frequencies.get(sense.texts[Language.THAI], 0)
        for language, alternatives in sense.alternatives_by_language.items():
            for position, text in enumerate(alternatives[:MAX_ALTERNATIVE_COUNT]):
                if term := build_dictionary_term(text, language):
                    cost = sense.rank + POSITION_COST * position
                    candidates_by_key[language, term].append(Candidate(cost, frequency, sense))
    return candidates_by_key


def have_same_meaning(sense: Sense, other: Sense) -> bool:
    if sense.texts[Language.THAI] == other.texts[Language.THAI]:
        return True
    return not sense.french_texts.isdisjoint(other.french_texts)


def choose_sense(candidates: list[Candidate], language: Language, term: str) -> Sense | None:
    """Return the best sense, or None when it is rare or the term commonly has another meaning."""
    best = min(candidates, key=lambda candidate: (candidate.cost, -candidate.frequency))
    # Without its entry, a Thai or Chinese word would be split into unrelated shorter words.
    if language in UNSPACED_LANGUAGES:
        return best.sense
    if language is Language.ENGLISH and term in SENTENCE_WORDS:
        return best.sense
    if best.cost > (MAX_NOUN_COST if best.sense.word_class == "n" else MAX_OTHER_COST):
        return None
    max_cost = best.cost + AMBIGUITY_COST_MARGIN
    candidate_senses = [item.sense for item in candidates if item.cost <= max_cost]
    is_unambiguous = all(have_same_meaning(best.sense, sense) for sense in candidate_senses)
    return best.sense if is_unambiguous else None


def read_common_senses() -> dict[TermKey, Sense]:
    """Return our own words. A term that several rows list belongs to the first."""
    senses: dict[TermKey, Sense] = {}
    for romanisation, *cells in read_rows(COMMON_WORDS_PATH, ("romanisation", *TEXT_COLUMNS)):
        sense = build_sense(romanisation, cells)
        for language, alternatives in sense.alternatives_by_language.items():
            for term in filter(None, (build_term(text, language) for text in alternatives)):
                senses.setdefault((language, term), sense)
    return senses


def add_plural_ending(term: str) -> str:
    """Return the regular plural of an English noun, or the third person of a verb."""
    if re.search("[^aeiou]y$", term):
        return f"{term[:-1]}ies"
    return f"{term}es" if re.search("(s|x|ch|sh)$", term) else f"{term}s"


@cache
def list_sentence_terms() -> frozenset[str]:
    """Return the single English words that the gloss of a sentence may use."""
    own_terms = (term for language, term in read_common_senses() if language is Language.ENGLISH)
    return frozenset([*own_terms, *SENTENCE_WORDS, *map(add_plural_ending, SENTENCE_WORDS)])


def choose_senses(volubilis_path: Path, frequencies_path: Path) -> dict[TermKey, Sense]:
    candidates_by_key = collect_candidates(volubilis_path, read_frequencies(frequencies_path))
    senses = {
        key: sense
        for key, candidates in candidates_by_key.items()
        if (sense := choose_sense(candidates, *key))
    }
    for (language, term), sense in list(senses.items()):
        if language is Language.ENGLISH and sense.word_class in ("n", "v"):
            plural_key = (language, add_plural_ending(term))
            # A plural's own rare entry tends to be a special sense, such as "arms" for weapons.
            if all(item.cost > MAX_BASIC_COST for item in candidates_by_key.get(plural_key, [])):
                senses[plural_key] = sense
    return senses | read_common_senses()
