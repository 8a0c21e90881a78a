"""The order of translation sources: phrasebook, LibreTranslate, dictionary."""

from collections.abc import Iterable, Iterator
from itertools import chain

from flask import current_app

from longtail.config import get_settings
from longtail.extensions import db
from longtail.localization import Language
from longtail.phrasebook.schemas import Particle
from longtail.phrasebook.words import NUMBER, is_question
from longtail.translator.cache import Indexes, get_indexes
from longtail.translator.exact_index import Match, split_key_words
from longtail.translator.gloss import build_gloss
from longtail.translator.libretranslate import MachineTranslationError, request_translation
from longtail.translator.numbers import convert_number
from longtail.translator.politeness import apply_speaker_to_script, remove_sentence_ending
from longtail.translator.schemas import (
    Translation,
    TranslationRequest,
    TranslationSource,
    TranslationSuggestion,
)

MAX_SUGGESTION_COUNT = 3


def render_match(match: Match, request: TranslationRequest) -> TranslationSuggestion:
    entry, source, target = match.entry, request.source_language, request.target_language
    number = convert_number(match.number, source, target)
    is_thai = target is Language.THAI
    return TranslationSuggestion(
        phrase_id=entry.phrase_id,
        source_text=entry.render_text(source, request.speaker, match.number),
        text=entry.render_text(target, request.speaker, number),
        romanised=entry.render_romanised(request.speaker, number) if is_thai else None,
    )


def find_exact_matches(indexes: Indexes, request: TranslationRequest) -> list[Match]:
    matches = indexes.phrases.find_matches(request.text)
    matches = matches or indexes.sentences.find_matches(request.text)
    return [match for match in matches if request.target_language in match.entry.texts]


def have_one_meaning(matches: list[Match], target: Language) -> bool:
    """Return whether `matches` all have the same text in English or in `target`."""
    return any(
        len({match.entry.texts[language] for match in matches}) == 1
        for language in (Language.ENGLISH, target)
    )


def find_similar_matches(indexes: Indexes, request: TranslationRequest) -> Iterator[Match]:
    words = split_key_words(request.text, request.source_language)
    number = next(filter(NUMBER.fullmatch, words), "")
    for entry in indexes.similarity.rank_entries(request.text):
        if request.target_language in entry.texts and (number or not entry.has_number_slot):
            yield Match(entry, number)


def build_suggestions(
    matches: Iterable[Match], request: TranslationRequest
) -> list[TranslationSuggestion]:
    suggestions_by_meaning: dict[str, TranslationSuggestion] = {}
    for match in matches:
        suggestion = render_match(match, request)
        suggestions_by_meaning.setdefault(match.entry.texts[Language.ENGLISH], suggestion)
        if len(suggestions_by_meaning) == MAX_SUGGESTION_COUNT:
            break
    return list(suggestions_by_meaning.values())


def translate_by_machine(request: TranslationRequest) -> str | None:
    settings = get_settings()
    if settings.translation_url is None:
        return None
    # Returns the database connection to the pool for the duration of a slow request.
    db.session.close()
    try:
        text = request_translation(
            request.text,
            request.source_language,
            request.target_language,
            base_url=str(settings.translation_url),
            api_key=settings.translation_api_key.get_secret_value(),
        )
    except MachineTranslationError as error:
        current_app.logger.warning("TRANSLATION_URL failed: %s", error)
        return None
    if request.target_language is not Language.THAI:
        return text
    particle = Particle.QUESTION if is_question(request.text) else Particle.STATEMENT
    return apply_speaker_to_script(remove_sentence_ending(text), particle, request.speaker)


def translate_text(request: TranslationRequest) -> Translation:
    indexes = get_indexes(request.source_language)
    matches = find_exact_matches(indexes, request)
    if have_one_meaning(matches, request.target_language):
        phrase = render_match(matches[0], request)
        return Translation(
            text=phrase.text,
            romanised=phrase.romanised,
            translation_source=TranslationSource.PHRASEBOOK,
            phrase_id=phrase.phrase_id,
            suggestions=[],
        )

    text, romanised, source = None, None, TranslationSource.NONE
    if machine_text := translate_by_machine(request):
        text, source = machine_text, TranslationSource.MACHINE_TRANSLATION
    elif gloss := build_gloss(request.text, request.source_language, request.target_language):
        text, romanised, source = gloss.text, gloss.romanised, TranslationSource.DICTIONARY
    suggested_matches = chain(matches, find_similar_matches(indexes, request))
    return Translation(
        text=text,
        romanised=romanised,
        translation_source=source,
        phrase_id=None,
        suggestions=build_suggestions(suggested_matches, request),
    )
