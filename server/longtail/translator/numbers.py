import re

from longtail.localization import Language

DECIMAL_COMMA_LANGUAGES = (Language.GERMAN, Language.RUSSIAN)
DECIMAL_POINT_NUMBER = re.compile(r"-?(?:\d{1,3}(?:,\d{3})+|\d*)(?:\.\d+)?")
DECIMAL_COMMA_NUMBER = re.compile(r"-?(?:\d{1,3}(?:\.\d{3})+|\d*)(?:,\d+)?")


def convert_number(number: str, source: Language, target: Language) -> str:
    """Rewrite separators for `target`, so that the German 1.500 is not read as one and a half."""
    has_decimal_comma = source in DECIMAL_COMMA_LANGUAGES
    if has_decimal_comma == (target in DECIMAL_COMMA_LANGUAGES):
        return number
    if has_decimal_comma and DECIMAL_COMMA_NUMBER.fullmatch(number):
        return number.replace(".", "").replace(",", ".")
    if not has_decimal_comma and DECIMAL_POINT_NUMBER.fullmatch(number):
        return number.replace(",", "").replace(".", ",")
    return number
