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


@cache
def load_messages(language: Language) -> dict[str, str]:
    messages: dict[str, str] = {}
    for path in sorted((LOCALES_DIRECTORY / language).glob("*.yaml")):
        messages.update(YAML(typ="safe").load(path))
    return messages


def translate_message(key: str, language: Language, **values: object) -> str:
    return load_messages(language)[key].format(**values)


def get_request_language() -> Language:
    return Language(request.accept_languages.best_match(list(Language), Language.ENGLISH))


def localize_text(translations: dict[str, str], language: Language) -> str:
    """Select `language` from a stored `{language: text}` mapping, falling back to English."""
    return translations.get(language) or translations[Language.ENGLISH]
