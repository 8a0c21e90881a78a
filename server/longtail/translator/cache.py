"""Per-process indexes, built on first use and rebuilt after an import."""

from dataclasses import dataclass
from functools import lru_cache

from sqlalchemy import select

from longtail.dictionary.models import DictionaryImport
from longtail.dictionary.service import list_sentences
from longtail.extensions import db
from longtail.localization import Language
from longtail.phrasebook.models import PhrasebookSnapshot
from longtail.phrasebook.service import load_phrasebook
from longtail.translator.entries import Entry, build_phrase_entry, build_sentence_entry
from longtail.translator.exact_index import ExactIndex
from longtail.translator.similarity_index import SimilarityIndex

# The phrasebook's ETag and the dictionary import's digest.
DataVersion = tuple[str | None, str | None]


@dataclass(frozen=True)
class Indexes:
    phrases: ExactIndex
    sentences: ExactIndex
    similarity: SimilarityIndex


@lru_cache(maxsize=1)
def load_entries(version: DataVersion) -> tuple[list[Entry], list[Entry]]:
    """Return the phrases and the sentences. `version` is only the cache key."""
    phrases = [build_phrase_entry(phrase) for phrase in load_phrasebook().phrases]
    return phrases, [build_sentence_entry(sentence) for sentence in list_sentences()]


@lru_cache(maxsize=len(Language))
def build_indexes(version: DataVersion, language: Language) -> Indexes:
    phrases, all_sentences = load_entries(version)
    sentences = [entry for entry in all_sentences if language in entry.texts]
    return Indexes(
        phrases=ExactIndex(phrases, language),
        sentences=ExactIndex(sentences, language),
        similarity=SimilarityIndex([*phrases, *sentences], language),
    )


def get_indexes(language: Language) -> Indexes:
    statement = select(
        select(PhrasebookSnapshot.etag).limit(1).scalar_subquery(),
        select(DictionaryImport.digest).limit(1).scalar_subquery(),
    )
    etag, digest = db.session.execute(statement).one()
    return build_indexes((etag, digest), language)
