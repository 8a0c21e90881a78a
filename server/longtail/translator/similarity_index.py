"""Ranking entries by the cosine similarity of their IDF-weighted words to a text."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import pairwise

import numpy as np

from longtail.localization import Language
from longtail.phrasebook.schemas import NUMBER_SLOT, PRONOUN_SLOT, Particle
from longtail.phrasebook.words import NUMBER, UNSPACED_LANGUAGES, has_negation
from longtail.translator.entries import Entry
from longtail.translator.exact_index import OPTIONAL_WORDS, split_key_words

MIN_SIMILARITY = 0.35
# Tatoeba is not about travel, so a curated phrase wins at a similar score.
SENTENCE_WEIGHT = 0.7
# A single word or number is rarely what the writer of a sentence needs.
BARE_WORD_WEIGHT = 0.6
OPPOSITE_POLARITY_WEIGHT = 0.75
# Comparing only the start of a word is a stemmer that suits English, German and Russian alike.
STEM_LENGTH = 6


def extract_features(words: list[str], language: Language) -> set[str]:
    features = set()
    for word in words:
        if word == NUMBER_SLOT or NUMBER.fullmatch(word):
            features.add(NUMBER_SLOT)
        elif language in UNSPACED_LANGUAGES:
            features.update(first + second for first, second in pairwise(f" {word} "))
        elif word not in OPTIONAL_WORDS:
            features.add(word.removesuffix("s")[:STEM_LENGTH])
    return features


def get_entry_weight(entry: Entry) -> float:
    if entry.phrase_id is None:
        return SENTENCE_WEIGHT
    return BARE_WORD_WEIGHT if entry.particle is Particle.NONE else 1


class SimilarityIndex:
    def __init__(self, entries: Iterable[Entry], language: Language) -> None:
        self.language = language
        # One row per wording, so an entry with rewordings has several.
        self.entries_by_row: list[Entry] = []
        rows_by_feature = defaultdict(list)
        negations = []
        for entry in entries:
            rewordings = entry.rewordings if language is Language.ENGLISH else ()
            for text in (entry.texts[language].replace(PRONOUN_SLOT, "ฉัน"), *rewordings):
                words = split_key_words(text, language)
                for feature in extract_features(words, language):
                    rows_by_feature[feature].append(len(self.entries_by_row))
                negations.append(has_negation(" ".join(words), language))
                self.entries_by_row.append(entry)
        self.rows_by_feature = {key: np.array(rows) for key, rows in rows_by_feature.items()}
        self.negations = np.array(negations)
        weights = [get_entry_weight(entry) for entry in self.entries_by_row]
        norms = np.sqrt(self.sum_squared_weights(self.rows_by_feature))
        self.row_scales = np.array(weights) / np.maximum(norms, 1)

    def compute_squared_weight(self, feature: str) -> float:
        row_count = len(self.rows_by_feature.get(feature, ()))
        return (1 + math.log((1 + len(self.entries_by_row)) / (1 + row_count))) ** 2

    def sum_squared_weights(self, features: Iterable[str]) -> np.ndarray:
        """Return, for each row, the sum over those of `features` that the row has."""
        sums = np.zeros(len(self.entries_by_row))
        for feature in features:
            if feature in self.rows_by_feature:
                sums[self.rows_by_feature[feature]] += self.compute_squared_weight(feature)
        return sums

    def rank_entries(self, text: str) -> Iterator[Entry]:
        """Yield the similar entries, best first. An entry may repeat."""
        words = split_key_words(text, self.language)
        features = extract_features(words, self.language)
        if not features:
            return
        norm = math.sqrt(sum(map(self.compute_squared_weight, features)))
        scores = self.sum_squared_weights(features) * self.row_scales / norm
        is_negated = has_negation(" ".join(words), self.language)
        scores[self.negations != is_negated] *= OPPOSITE_POLARITY_WEIGHT
        rows = np.flatnonzero(scores >= MIN_SIMILARITY)
        for row in rows[np.argsort(-scores[rows], kind="stable")]:
            yield self.entries_by_row[row]
