"""Expansion of a phrase record over the dishes, allergens or places that fill its slot."""

from longtail.phrasebook.records import PhraseRecord, TermRecord
from longtail.phrasebook.schemas import Phrase, PhraseTexts


def fill_slot(template: str, slot: str, value: str) -> str:
    text = template.replace(slot, value)
    return text[0].upper() + text[1:] if template.startswith(slot) else text


def expand_record(record: PhraseRecord, slot: str, term: TermRecord) -> PhraseRecord:
    term_texts = term.get_texts()
    texts = {
        field: fill_slot(template, slot, term_texts[field])
        for field, template in record.get_texts().items()
    }
    # Romanisation has no sentence case.
    texts["romanised"] = record.romanised.replace(slot, term.romanised)
    english_texts = [
        fill_slot(template, slot, name)
        for template in [record.en, *record.rewordings]
        for name in [term.en, *term.rewordings]
    ]
    changes = {"id": f"{record.id}-{term.id}", "rewordings": english_texts[1:], **texts}
    return record.model_copy(update=changes)


def build_phrase(record: PhraseRecord, topic: str, *, is_expanded: bool) -> Phrase:
    return Phrase(
        id=record.id,
        topic=topic,
        texts=PhraseTexts.model_validate(record),
        romanised=record.romanised,
        rewordings=record.rewordings,
        reply_ids=record.replies,
        is_reply=record.is_reply,
        is_expanded=is_expanded,
        particle=record.particle,
    )


def build_phrases(
    record: PhraseRecord, topic: str, terms_by_slot: dict[str, list[TermRecord]]
) -> list[Phrase]:
    """Return one phrase per term for a template, and otherwise the record's only phrase."""
    slot = record.term_slot
    if slot is None:
        return [build_phrase(record, topic, is_expanded=False)]
    return [
        build_phrase(expand_record(record, slot, term), topic, is_expanded=True)
        for term in terms_by_slot[slot]
    ]
