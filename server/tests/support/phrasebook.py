"""Builders of phrasebook content and of language data, and a translation request."""

import gzip

from longtail.dictionary.senses import COLUMNS


def build_phrase(**overrides):
    return {
        "id": "toilet",
        "en": "Where is the toilet?",
        "th": "ห้องน้ำอยู่ที่ไหน",
        "romanised": "hông-náam yùu thîi-nǎi",
        "zh": "洗手间在哪里？",
        "ru": "Где туалет?",
        "de": "Wo ist die Toilette?",
    } | overrides


def build_lesson(**overrides):
    text = {"en": "Basics", "th": "พื้นฐาน"}
    return {"id": "basics", "title": text, "summary": text, "phrase_ids": ["toilet"]} | overrides


ALLERGY_TEMPLATE = {
    "id": "allergic",
    "en": "I am allergic to {allergen}",
    "th": "{I}แพ้{allergen}",
    "romanised": "{I} pháe {allergen}",
    "zh": "我对{allergen}过敏",
    "ru": "У меня аллергия на {allergen}",
    "de": "Ich bin allergisch gegen {allergen}",
    "rewordings": ["I have an allergy to {allergen}"],
}
PRICE_TEMPLATE = {
    "id": "price",
    "en": "It is {number} baht",
    "th": "{number} บาท",
    "romanised": "{number} bàat",
    "zh": "{number}泰铢",
    "ru": "{number} бат",
    "de": "Das macht {number} Baht",
}
PEANUTS = {
    "id": "peanuts",
    "en": "peanuts",
    "th": "ถั่วลิสง",
    "romanised": "thùa-lí-sǒng",
    "zh": "花生",
    "ru": "арахис",
    "de": "Erdnüsse",
    "rewordings": ["groundnuts"],
}


def import_phrases(content, *phrases, lessons=()):
    content.write_records("phrasebook/phrases/basics.yaml", list(phrases))
    content.write_records("phrasebook/terms.yaml", {"allergen": [PEANUTS]})
    content.write_records("phrasebook/lessons.yaml", list(lessons))
    return content.run_import()


def encode_tsv(columns, rows):
    return "".join("\t".join(row) + "\n" for row in [columns, *rows]).encode()


def import_dictionary(open_data, *senses):
    defaults = {"level": "A0 B", "part_of_speech": "n."}
    rows = [[(defaults | sense).get(column, "") for column in COLUMNS] for sense in senses]
    data = gzip.compress(encode_tsv(COLUMNS, rows))
    open_data.content.write_file("open-data/language/volubilis.tsv.gz", data)
    return open_data.run_import()


def import_sentences(open_data, *pairs):
    data = encode_tsv(("english", "thai"), pairs)
    open_data.content.write_file("open-data/language/tatoeba_en_th.tsv", data)
    return open_data.run_import()


def post_translation(client, text, source="en", target="th", speaker=None):
    body = {"text": text, "sourceLanguage": source, "targetLanguage": target, "speaker": speaker}
    return client.post("/api/v1/translations", json=body)


def translate_text(client, text, source="en", target="th", speaker=None):
    return post_translation(client, text, source, target, speaker).json
