import pytest

from tests.support.phrasebook import (
    ALLERGY_TEMPLATE,
    PRICE_TEMPLATE,
    build_phrase,
    import_phrases,
    post_translation,
    translate_text,
)


@pytest.fixture
def phrasebook(content):
    import_phrases(content, build_phrase(), ALLERGY_TEMPLATE, PRICE_TEMPLATE)


@pytest.mark.parametrize(
    ("text", "source", "expected_phrase_id"),
    [
        ("WHERE’S the toilet", "en", "toilet"),
        ("Where is the toilet, please?", "en", "toilet"),
        ("I've an allergy to groundnuts!", "en", "allergic-peanuts"),
        ("wo ist die toilette", "de", "toilet"),
        ("где туалет", "ru", "toilet"),
        ("洗手间 在哪里?", "zh", "toilet"),
    ],
)
def test_phrase_matches_other_spellings(phrasebook, client, text, source, expected_phrase_id):
    assert translate_text(client, text, source)["phraseId"] == expected_phrase_id


@pytest.mark.parametrize("text", ["ผมแพ้ถั่วลิสงครับ", "ฉัน แพ้ ถั่วลิสง ค่ะ", "ดิฉันแพ้ถั่วลิสง"])
def test_thai_matches_with_any_pronoun_particle_and_spacing(phrasebook, client, text):
    assert translate_text(client, text, "th", "en")["text"] == "I am allergic to peanuts"


@pytest.mark.parametrize(
    ("text", "speaker", "expected_text", "expected_romanised"),
    [
        ("I'm allergic to peanuts", "male", "ผมแพ้ถั่วลิสงครับ", "phǒm pháe thùa-lí-sǒng khráp"),
        ("I'm allergic to peanuts", "female", "ฉันแพ้ถั่วลิสงค่ะ", "chǎn pháe thùa-lí-sǒng khâ"),
        ("I'm allergic to peanuts", None, "ฉันแพ้ถั่วลิสง", "chǎn pháe thùa-lí-sǒng"),
        ("Where is the toilet", "female", "ห้องน้ำอยู่ที่ไหนคะ", "hông-náam yùu thîi-nǎi khá"),
    ],
)
def test_pronoun_and_particle_follow_the_speaker(
    phrasebook, client, text, speaker, expected_text, expected_romanised
):
    translation = translate_text(client, text, speaker=speaker)

    assert (translation["text"], translation["romanised"]) == (expected_text, expected_romanised)


@pytest.mark.parametrize(
    ("text", "source", "target", "expected_text"),
    [
        ("It's 150 baht.", "en", "th", "150 บาท"),
        ("It's 1.50 baht", "en", "th", "1.50 บาท"),
        ("It's ten baht", "en", "th", "10 บาท"),
        ("Das macht 1.500 Baht", "de", "th", "1500 บาท"),
        ("1,5 бат", "ru", "th", "1.5 บาท"),
        ("๒๕๐บาทค่ะ", "th", "en", "It is 250 baht"),
        ("1,500 บาท", "th", "de", "Das macht 1500 Baht"),
        ("1 50 บาท", "th", "en", None),
        ("It is {number} baht", "en", "th", None),
    ],
)
def test_number_keeps_its_value(phrasebook, client, text, source, target, expected_text):
    assert translate_text(client, text, source, target)["text"] == expected_text


@pytest.mark.parametrize(
    ("text", "source", "target"),
    [
        ("I am not allergic to peanuts", "en", "th"),
        ("ผมไม่แพ้ถั่วลิสง", "th", "en"),
        ("Ich bin nicht allergisch gegen Erdnüsse", "de", "th"),
        ("我对花生不过敏", "zh", "th"),
    ],
)
def test_negated_phrase_is_not_translated_as_the_phrase(phrasebook, client, text, source, target):
    translation = translate_text(client, text, source, target)

    assert (translation["text"], translation["translationSource"]) == (None, "none")


def test_similar_phrase_is_suggested_with_its_own_meaning(phrasebook, client):
    suggestion = translate_text(client, "My son is allergic to peanuts")["suggestions"][0]

    assert suggestion == {
        "phraseId": "allergic-peanuts",
        "sourceText": "I am allergic to peanuts",
        "text": "ฉันแพ้ถั่วลิสง",
        "romanised": "chǎn pháe thùa-lí-sǒng",
    }


@pytest.mark.parametrize("text", ["Quantum chromodynamics", "?!", "🙂"])
def test_unrelated_text_has_no_suggestion(phrasebook, client, text):
    assert translate_text(client, text)["suggestions"] == []


def test_comma_after_no_prevents_a_match(content, client):
    import_phrases(content, build_phrase(en="No sugar", th="ไม่ใส่น้ำตาล"))

    assert translate_text(client, "No, sugar")["text"] is None


def test_ambiguous_text_gives_both_meanings_as_suggestions(content, client):
    import_phrases(
        content,
        build_phrase(id="turn", en="On the right", th="ทางขวา", rewordings=["Right"]),
        build_phrase(id="correct", en="Correct", th="ถูกต้อง", rewordings=["Right"]),
    )

    translation = translate_text(client, "right")

    assert translation["text"] is None
    assert [item["phraseId"] for item in translation["suggestions"]] == ["turn", "correct"]


@pytest.mark.parametrize(("text", "expected_text"), [("Spicy?", "เผ็ดไหม"), ("spicy", "เผ็ด")])
def test_question_mark_separates_phrases_with_the_same_words(content, client, text, expected_text):
    import_phrases(
        content,
        build_phrase(id="question", en="Spicy?", th="เผ็ดไหม"),
        build_phrase(id="statement", en="Spicy", th="เผ็ด"),
    )

    assert translate_text(client, text)["text"] == expected_text


def test_new_import_takes_effect_at_once(phrasebook, content, client):
    translate_text(client, "Where is the toilet?")

    import_phrases(content, build_phrase(th="สุขาอยู่ที่ไหน"))

    assert translate_text(client, "Where is the toilet?")["text"] == "สุขาอยู่ที่ไหน"


def test_translation_works_without_any_content(client):
    assert translate_text(client, "Hello")["translationSource"] == "none"


@pytest.mark.parametrize(
    ("text", "target"), [(" ", "th"), ("a" * 1001, "th"), ("a\0", "th"), ("a", "fr"), ("a", "en")]
)
def test_invalid_request_is_refused(client, text, target):
    assert post_translation(client, text, "en", target).status_code == 422


def test_translations_are_rate_limited(client):
    status_codes = [post_translation(client, "Hello").status_code for _ in range(121)]

    assert status_codes[-2:] == [200, 429]
