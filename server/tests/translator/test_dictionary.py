import pytest

from tests.support.phrasebook import (
    build_phrase,
    import_dictionary,
    import_phrases,
    import_sentences,
    translate_text,
)

PEANUT = {"english": "peanut ; Arachis (bot.)", "thai": "ถั่วลิสง", "romanisation": "thūalisong"}


def test_gloss_keeps_the_negation(open_data, client):
    import_dictionary(open_data, PEANUT)

    assert translate_text(client, "I'm not allergic to peanuts") == {
        "text": "ฉัน ไม่ แพ้ ถั่วลิสง",
        "romanised": "chan mai phaē thūalisong",
        "translationSource": "dictionary",
        "phraseId": None,
        "suggestions": [],
    }


def test_thai_is_split_into_dictionary_words(open_data, client):
    import_dictionary(open_data, PEANUT)

    assert translate_text(client, "ผมไม่แพ้ถั่วลิสงครับ", "th", "en")["text"] == "I not allergic peanut"


def test_gloss_keeps_numbers_and_the_question_mark(open_data, client):
    import_dictionary(open_data, PEANUT)

    assert translate_text(client, "Do you have 2.5 peanuts?")["text"] == "คุณ มี 2.5 ถั่วลิสง ?"


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("I want my peanuts neither in my room", id="unknown negation"),
        pytest.param("I want it peanut free", id="ambiguous word"),
        pytest.param("I want roasted peanuts", id="unknown word"),
    ],
)
def test_misleading_gloss_is_withheld(open_data, client, text):
    import_dictionary(open_data, PEANUT, {"english": "free", "thai": "ฟรี"})

    assert translate_text(client, text)["translationSource"] == "none"


@pytest.mark.parametrize("rival", [{"level": "U"}, {"usage": "(royal)"}])
def test_basic_neutral_sense_is_preferred(open_data, client, rival):
    import_dictionary(
        open_data,
        {"english": "sleep", "thai": "บรรทม"} | rival,
        {"english": "sleep", "thai": "นอน"},
    )

    assert translate_text(client, "sleep")["text"] == "นอน"


def test_name_stays_as_it_is(open_data, client):
    import_dictionary(open_data, {"english": "phi", "thai": "ฟี"})

    assert translate_text(client, "We go to Phi Phi")["text"] == "เรา ไป Phi Phi"


def test_plural_takes_the_sense_of_its_singular(open_data, client):
    import_dictionary(
        open_data,
        {"english": "arm", "thai": "แขน"},
        {"english": "arms", "thai": "อาวุธ", "level": "S"},
    )

    assert translate_text(client, "arms")["text"] == "แขน"


def test_word_with_two_common_meanings_is_not_glossed(open_data, client):
    import_dictionary(
        open_data,
        {"english": "tank", "thai": "รถถัง", "french": "char"},
        {"english": "tank", "thai": "ถัง", "french": "cuve", "level": "A1 B"},
    )

    assert translate_text(client, "tank")["translationSource"] == "none"


def test_word_with_two_synonyms_is_glossed(open_data, client):
    import_dictionary(
        open_data,
        {"english": "physician", "thai": "หมอ", "french": "médecin ; docteur"},
        {"english": "physician", "thai": "แพทย์", "french": "docteur", "level": "A1 B"},
    )

    assert translate_text(client, "physician")["text"] == "หมอ"


def test_unlisted_word_is_glossed_alone_but_not_in_a_sentence(open_data, client):
    import_dictionary(open_data, {"english": "outlook", "thai": "ทัศนคติ"})

    assert translate_text(client, "outlook")["text"] == "ทัศนคติ"
    assert translate_text(client, "Where is the outlook?")["translationSource"] == "none"


def test_rare_figurative_sense_is_not_glossed(open_data, client):
    import_dictionary(
        open_data, {"english": "heated", "thai": "โกรธ", "part_of_speech": "adj.", "level": "U"}
    )

    assert translate_text(client, "heated")["translationSource"] == "none"


def test_plural_ending_is_not_removed_from_another_word(open_data, client):
    import_dictionary(open_data, {"english": "new", "thai": "ใหม่", "part_of_speech": "adj."})

    assert translate_text(client, "news")["translationSource"] == "none"


def test_import_without_the_file_removes_the_dictionary(open_data, client, settings):
    import_dictionary(open_data, PEANUT)
    (settings.open_data_directory / "language/volubilis.tsv.gz").unlink()

    open_data.run_import()

    assert translate_text(client, "peanut")["translationSource"] == "none"


@pytest.mark.parametrize(
    ("file_name", "data"),
    [
        ("volubilis.tsv.gz", b"not gzip"),
        ("tatoeba_en_th.tsv", b"english\tfrench\n"),
        ("tatoeba_en_th.tsv", b"english\tthai\nHi\n"),
    ],
)
def test_invalid_file_is_named_in_the_error(open_data, file_name, data):
    open_data.content.write_file(f"open-data/language/{file_name}", data)

    result = open_data.run_import()

    assert (result.exit_code, file_name in result.output) == (1, True)


def test_sentence_follows_the_speaker(open_data, client):
    import_sentences(open_data, ("I'm tired.", "ผมเหนื่อยครับ"))

    assert translate_text(client, "i am tired", speaker="female")["text"] == "ฉันเหนื่อยค่ะ"


def test_word_for_hair_is_not_replaced_as_a_pronoun(open_data, client):
    import_sentences(open_data, ("I cut my hair.", "ฉันตัดผม"))

    assert translate_text(client, "I cut my hair", speaker="female")["text"] == "ฉันตัดผมค่ะ"


def test_phrase_outranks_a_sentence(open_data, content, client):
    import_sentences(open_data, ("Where is the toilet?", "ส้วมอยู่ไหน"))
    import_phrases(content, build_phrase())

    assert translate_text(client, "Where is the toilet?")["phraseId"] == "toilet"


def test_sentence_is_not_used_for_a_language_that_it_lacks(open_data, client):
    import_sentences(open_data, ("I'm tired.", "ผมเหนื่อย"))

    translation = translate_text(client, "I'm tired", "en", "de")

    assert (translation["text"], translation["suggestions"]) == (None, [])


def test_sentences_are_not_in_the_phrasebook(open_data, client):
    import_sentences(open_data, ("I'm tired.", "ผมเหนื่อย"))

    assert client.get("/api/v1/phrasebook").json["phrases"] == []
