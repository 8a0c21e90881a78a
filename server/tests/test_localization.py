import json
import re
from string import Formatter

import pytest

from longtail.localization import LOCALES_DIRECTORY, Language, get_request_language, load_messages

PACKAGE_DIRECTORY = LOCALES_DIRECTORY.parent


def read_source() -> str:
    return "\n".join(path.read_text(encoding="utf-8") for path in PACKAGE_DIRECTORY.rglob("*.py"))


def list_field_message_keys() -> set[str]:
    """Return `invalid_<fieldName>` for each field and parameter of the API."""
    specification = (PACKAGE_DIRECTORY.parent / "openapi.json").read_text(encoding="utf-8")
    schemas = json.loads(specification)["components"]["schemas"].values()
    field_names = [name for schema in schemas for name in schema.get("properties", {})]
    parameter_names = re.findall(r'"name": "(\w+)"', specification)
    return {f"invalid_{name}" for name in [*field_names, *parameter_names]}


def get_placeholders_by_key(language: Language) -> dict[str, set[str]]:
    return {
        key: {name for _, name, _, _ in Formatter().parse(message) if name}
        for key, message in load_messages(language).items()
    }


@pytest.mark.parametrize("language", Language)
def test_every_language_has_every_message(language):
    assert load_messages(language).keys() == load_messages(Language.ENGLISH).keys()


@pytest.mark.parametrize("language", Language)
def test_every_message_has_the_english_placeholders(language):
    assert get_placeholders_by_key(language) == get_placeholders_by_key(Language.ENGLISH)


def test_every_literal_key_in_the_source_has_a_message():
    keys = re.findall(r'(?:ApiError\(\s*\d+,|translate_message\()\s*"(\w+)"', read_source())

    assert set(keys) - load_messages(Language.ENGLISH).keys() == set()


def test_every_message_is_used():
    used_keys = set(re.findall(r'"(\w+)"', read_source())) | list_field_message_keys()

    assert load_messages(Language.ENGLISH).keys() - used_keys == set()


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [
        ("zh-Hans-CN", Language.CHINESE),
        ("de-AT, en;q=0.5", Language.GERMAN),
        ("fr-FR, de-DE;q=0.7, RU-kz;q=0.9", Language.RUSSIAN),
        ("de;q=0", Language.ENGLISH),
        ("fr, *;q=0.5", Language.ENGLISH),
        ("", Language.ENGLISH),
    ],
)
def test_request_language_is_the_most_preferred_supported_one(app, header, expected_language):
    with app.test_request_context(headers={"Accept-Language": header}):
        assert get_request_language() is expected_language
