"""Splitting a text into words without its case, punctuation and contractions."""

import re
import unicodedata

from longtail.localization import Language

UNSPACED_LANGUAGES = (Language.THAI, Language.CHINESE)
NUMBER = re.compile(r"(?:(?<![\w.,])[-.])?[0-9]+(?:[.,:/-][0-9]+)*")
# Thai vowel and tone marks are not word characters to `re`, so their range is listed.
WORD = re.compile(rf"\{{number\}}|{NUMBER.pattern}|(?:[^\W\d_]|[\u0e31-\u0e4e])+|[$€£¥₽%+<>]")
CHARACTER_REPLACEMENTS = str.maketrans(
    "๐๑๒๓๔๕๖๗๘๙’‘`−ё", "0123456789'''-е", "\u200b\u200c\u200d\ufeff"
)
ENGLISH_CONTRACTIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"\b(?:can'?t|cannot)\b", "can not"),
        (r"\bwon'?t\b", "will not"),
        (r"\bain'?t\b", "is not"),
        (r"\b(do|does|did|is|are|was|were|has|have|had|could|would|should|must)n'?t\b", r"\1 not"),
        (r"n't\b", " not"),
        (r"\bi'?m\b", "i am"),
        (r"\b(it|that|what|where|there|here|how|who|when|he|she)'?s\b", r"\1 is"),
        (r"\blet'?s\b", "let us"),
        (r"'re\b", " are"),
        (r"'ve\b", " have"),
        (r"'ll\b", " will"),
        (r"'d\b", " would"),
        (r"'", ""),
    ]
]
# คะ also starts words such as คะน้า, so a particle counts only at the end of a clause.
THAI_PARTICLE = re.compile(r"(?:นะ ?)?(?:ครับผม|ครับ|ค่ะ|คะ|จ้ะ|จ๊ะ)(?![\u0e01-\u0e4e])")
NEGATIONS = {
    Language.ENGLISH: re.compile(
        r"\b(?:no|not|non|nor|never|none|nothing|nobody|neither|without|except|hardly|free)\b"
    ),
    Language.THAI: re.compile("ไม่|อย่า(?!ง)|ห้าม"),
    Language.CHINESE: re.compile("[不没沒别別无無勿未非]"),
    Language.RUSSIAN: re.compile(r"\b(?:не|нет|ни|без|нельзя|никогда|ничего|никто|кроме)\b"),
    Language.GERMAN: re.compile(
        r"\b(?:nein|nichts?|nie|niemals|niemand|kein\w*|ohne|weder|ausser|\w*frei)\b"
    ),
}


def normalize_text(text: str, language: Language) -> str:
    # NFKC splits the Thai vowel ำ into two characters.
    text = unicodedata.normalize("NFKC", text).replace("\u0e4d\u0e32", "\u0e33")
    text = text.casefold().translate(CHARACTER_REPLACEMENTS)
    if language is Language.ENGLISH:
        for pattern, replacement in ENGLISH_CONTRACTIONS:
            text = pattern.sub(replacement, text)
    return text


def split_words(text: str, language: Language) -> list[str]:
    """Return words and numbers. A Thai or Chinese "word" is a whole run of letters."""
    text = normalize_text(text, language)
    if language is Language.THAI:
        # A particle alone is an answer, so it stays.
        return WORD.findall(THAI_PARTICLE.sub(" ", text)) or WORD.findall(text)
    return WORD.findall(text)


def has_negation(normalized_text: str, language: Language) -> bool:
    return NEGATIONS[language].search(normalized_text) is not None


def is_question(text: str) -> bool:
    return text.rstrip(" !").endswith(("?", "？"))
