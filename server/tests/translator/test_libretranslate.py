from threading import Event

import pytest
from pydantic import SecretStr
from werkzeug import Response

from longtail.translator import libretranslate
from tests.support.mailbox import find_free_port
from tests.support.phrasebook import build_phrase, import_dictionary, import_phrases, translate_text


@pytest.fixture
def endpoint(settings, httpserver):
    settings.translation_url = httpserver.url_for("/")
    return httpserver.expect_request("/translate", method="POST")


def test_request_follows_the_contract(endpoint, httpserver, client):
    endpoint.respond_with_json({"translatedText": "它在下雨"})

    translate_text(client, "It is raining", "en", "zh")

    [(request, _)] = httpserver.log
    assert request.json == {"q": "It is raining", "source": "en", "target": "zh", "format": "text"}


def test_api_key_is_sent_when_set(endpoint, httpserver, client, settings):
    settings.translation_api_key = SecretStr("local-key")
    endpoint.respond_with_json({"translatedText": "ฝนตก"})

    translate_text(client, "It is raining")

    assert httpserver.log[0][0].json["api_key"] == "local-key"


def test_result_is_labelled_as_machine_translation(endpoint, client):
    endpoint.respond_with_json({"translatedText": "It is raining."})

    assert translate_text(client, "ฝนตก", "th", "en") == {
        "text": "It is raining.",
        "romanised": None,
        "translationSource": "machine_translation",
        "phraseId": None,
        "suggestions": [],
    }


def test_particle_replaces_the_punctuation_appended_to_thai(endpoint, client):
    endpoint.respond_with_json({"translatedText": "ฝนตกไหม?"})

    assert translate_text(client, "Is it raining?", speaker="female")["text"] == "ฝนตกไหมคะ"


def test_exact_phrase_is_not_sent_to_the_server(endpoint, httpserver, content, client):
    import_phrases(content, build_phrase())

    translate_text(client, "Where is the toilet?")

    assert httpserver.log == []


@pytest.mark.parametrize("status", [400, 403, 429, 500])
def test_error_status_falls_back_to_the_dictionary(endpoint, open_data, client, status):
    import_dictionary(open_data, {"english": "rain", "thai": "ฝน"})
    endpoint.respond_with_json({"error": "Refused"}, status=status)

    assert translate_text(client, "rain")["translationSource"] == "dictionary"


@pytest.mark.parametrize(
    "body", ["<html>", "[]", "{}", '{"translatedText": " "}', '{"translatedText": ["a"]}']
)
def test_malformed_response_gives_no_translation(endpoint, client, body):
    endpoint.respond_with_data(body)

    assert translate_text(client, "rain")["translationSource"] == "none"


def test_timeout_gives_no_translation(endpoint, client, monkeypatch):
    monkeypatch.setattr(libretranslate, "TIMEOUT_S", 0.05)
    client_finished = Event()

    def respond_late(request):
        client_finished.wait(timeout=5)
        return Response('{"translatedText": "ฝน"}')

    endpoint.respond_with_handler(respond_late)

    translation = translate_text(client, "rain")
    client_finished.set()

    assert translation["translationSource"] == "none"


def test_unreachable_server_gives_no_translation(client, settings):
    settings.translation_url = f"http://127.0.0.1:{find_free_port()}"

    assert translate_text(client, "rain")["translationSource"] == "none"
