"""Indexed search for a substring. Full-text search would not split Thai or Chinese into words."""

import re

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, and_, func, literal_column, text
from sqlalchemy.dialects.postgresql import array

TRIGRAM = re.compile(r"[^\W_]{3}")
MAX_SHORT_SUBSTRING_LENGTH = 2


def build_search_indexes(name: str, expression: str) -> tuple[Index, Index]:
    """Return the indexes of the SQL `expression` that `build_substring_condition` needs.

    The database function `list_short_substrings` lists a text's characters and their pairs.
    """
    return (
        Index(
            f"ix_{name}_trigrams",
            literal_column(f"({expression})").label("searched_text"),
            postgresql_using="gin",
            postgresql_ops={"searched_text": "gin_trgm_ops"},
        ),
        Index(
            f"ix_{name}_short_substrings",
            text(f"list_short_substrings({expression})"),
            postgresql_using="gin",
        ),
    )


def build_substring_condition(
    expression: SQLColumnExpression[str], substring: str
) -> ColumnElement[bool]:
    """Ignores case. The trigram index serves only a substring with three letters in a row."""
    if TRIGRAM.search(substring):
        return expression.icontains(substring, autoescape=True)
    prefix = func.lower(substring[:MAX_SHORT_SUBSTRING_LENGTH])
    # Not ILIKE, for which PostgreSQL would add the trigram index and then recheck every match.
    return and_(
        func.strpos(func.lower(expression), func.lower(substring)) > 0,
        func.list_short_substrings(expression).bool_op("@>")(array([prefix])),
    )
