"""Supported languages, and the messages in `locales/<language>/<feature>.yaml`."""

from enum import StrEnum
from functools import cache
from pathlib import Path

from flask import request
from ruamel.yaml import YAML

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


class Language(StrEnum):
    ENGLISH = "en"
    THAI = "th"
    CHINESE = "zh"
    RUSSIAN = "ru"
    GERMAN = "de"


# Content is written in these. The other languages read the English.
CONTENT_LANGUAGES = (Language.ENGLISH, Language.THAI)


def get_content_language(language: Language) -> Language:
    return language if language in CONTENT_LANGUAGES else Language.ENGLISH


@cache
def load_messages(language: Language) -> dict[str, str]:
    messages: dict[str, str] = {}
    for path in sorted((LOCALES_DIRECTORY / language).glob("*.yaml")):
        messages.update(YAML(typ="safe").load(path))
    return messages


def translate_message(key: str, language: Language, **values: object) -> str:
    return load_messages(language)[key].format(**values)


def get_request_language() -> Language:
    """Return the most preferred supported language of Accept-Language, ignoring regions."""
    # Werkzeug's best_match would prefer the exact `en` in "de-AT, en;q=0.5".
    for tag, quality in request.accept_languages:
        code = tag.partition("-")[0].lower()
        if quality > 0 and code in list(Language):
            return Language(code)
    return Language.ENGLISH


def localize_text(translations: dict[str, str], language: Language) -> str:
    """Select `language` from a stored `{language: text}` mapping, falling back to English."""
    return translations.get(language) or translations[Language.ENGLISH]
