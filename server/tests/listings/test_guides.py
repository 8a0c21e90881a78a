import pytest

from tests.support.listings import import_listings

GUIDE = {
    "id": "beaches",
    "title": {"en": "Beaches"},
    "summary": {"en": "Where to swim"},
    "topic": "safety",
    "scene": "beach",
}


def import_guide(content, **bodies_by_language):
    for language, body in bodies_by_language.items():
        content.write_file(f"phuket/guides/beaches.{language}.md", body.encode())
    return import_listings(content, "guides.yaml", GUIDE)


def test_body_is_in_the_requested_language(content):
    import_guide(content, en="Swim", th="ว่ายน้ำที่ [กะตะ](place:kata-beach)")

    assert content.get_catalog("th")["guides"][0]["body"].startswith("ว่ายน้ำ")


def test_untranslated_body_falls_back_to_english(content):
    import_guide(content, en="Swim")

    guide = content.get_catalog("th")["guides"][0]

    assert (guide["body"], guide["language"]) == ("Swim", "en")


def test_english_body_is_required(content):
    assert "beaches.en.md is missing" in import_guide(content, th="ว่ายน้ำ").output


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ("[Atlantis](place:atlantis)", "atlantis is not a curated place"),
        ("[Atlantis][1]\n\n[1]: place:atlantis", "atlantis is not a curated place"),
        ("[Site](http://example.com)", "link 'http://example.com' is not"),
        ("![Photo](https://example.com/a.jpg)", "images are not supported"),
    ],
)
def test_invalid_link_is_refused_with_its_file(content, body, expected_message):
    result = import_guide(content, en="Swim", th=body)

    assert f"beaches.th.md: record beaches: field body: {expected_message}" in result.output
