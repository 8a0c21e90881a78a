import pytest

from tests.support.content import build_place
from tests.support.phrasebook import ALLERGY_TEMPLATE, build_lesson, build_phrase, import_phrases

URL = "/api/v1/phrasebook"


def test_phrasebook_is_empty_before_the_first_import(client):
    assert client.get(URL).json == {"phrases": [], "lessons": []}


def test_missing_directory_imports_nothing(content):
    assert "phrasebook: 0 phrases, 0 lessons" in content.run_import().output


def test_template_is_expanded_over_its_terms(content, client):
    import_phrases(content, ALLERGY_TEMPLATE)

    assert client.get(URL).json["phrases"] == [
        {
            "id": "allergic-peanuts",
            "topic": "basics",
            "texts": {
                "en": "I am allergic to peanuts",
                "th": "{I}แพ้ถั่วลิสง",
                "zh": "我对花生过敏",
                "ru": "У меня аллергия на арахис",
                "de": "Ich bin allergisch gegen Erdnüsse",
            },
            "romanised": "{I} pháe thùa-lí-sǒng",
            "rewordings": [
                "I am allergic to groundnuts",
                "I have an allergy to peanuts",
                "I have an allergy to groundnuts",
            ],
            "replyIds": [],
            "isReply": False,
            "isExpanded": True,
            "particle": "statement",
        }
    ]


def test_place_template_covers_only_places_with_a_thai_name(content, client):
    content.import_places(
        build_place(name_th="หาดกะตะ"), build_place(id="surf-house", name="Surf House", lat=7.81)
    )
    texts = dict.fromkeys(["en", "romanised", "zh", "ru", "de"], "To {place}")

    import_phrases(content, build_phrase(id="go", th="ไป{place}", **texts))

    [phrase] = client.get(URL).json["phrases"]
    assert (phrase["texts"]["en"], phrase["texts"]["th"]) == ("To Kata Beach", "ไปหาดกะตะ")


@pytest.mark.parametrize(("is_bare", "expected_particle"), [(False, "question"), (True, "none")])
def test_question_has_a_question_particle_unless_bare(content, client, is_bare, expected_particle):
    import_phrases(content, build_phrase(is_bare=is_bare))

    assert client.get(URL).json["phrases"][0]["particle"] == expected_particle


def test_lesson_lists_its_phrases_with_their_audio(content, client):
    audio_url = "https://example.com/toilet.mp3"

    import_phrases(
        content, build_phrase(), lessons=[build_lesson(audio_urls={"toilet": audio_url})]
    )

    [lesson] = client.get(URL).json["lessons"]
    assert lesson["phrases"] == [{"phraseId": "toilet", "audioUrl": audio_url}]


def test_unchanged_content_is_not_sent_again(content, client):
    import_phrases(content, build_phrase())
    etag = client.get(URL).headers["ETag"]

    content.run_import()

    assert client.get(URL, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"replies": ["upstairs"]}, "field replies: upstairs is not a phrase"),
        ({"en": "Where is {shop}?"}, "en may hold one of"),
        ({"de": "Wo ist {place}?"}, "de has the slots ['{place}'], but en has []"),
        ({"rewordings": ["{I} need the toilet"]}, "rewordings has the slots"),
        ({"id": "allergic-peanuts"}, "allergic-peanuts is used twice"),
    ],
)
def test_invalid_phrase_is_named_in_the_error(content, overrides, expected_message):
    result = import_phrases(content, ALLERGY_TEMPLATE, build_phrase(**overrides))

    assert expected_message in result.output


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"phrase_ids": ["hello"]}, "field phrase_ids: hello is not a phrase"),
        ({"phrase_ids": []}, "field phrase_ids: expected one or more"),
        ({"audio_urls": {"hello": "https://example.com/a.mp3"}}, "hello is not in phrase_ids"),
    ],
)
def test_invalid_lesson_is_named_in_the_error(content, overrides, expected_message):
    result = import_phrases(content, build_phrase(), lessons=[build_lesson(**overrides)])

    assert expected_message in result.output


def test_invalid_term_is_named_in_the_error(content):
    content.write_records("phrasebook/terms.yaml", {"dish": [{"id": "pad-thai"}]})

    assert "terms.yaml: field dish.0.en" in content.run_import().output
