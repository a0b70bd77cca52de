"""Splitting of text into search terms, in PostgreSQL for products and in Python for queries."""

import re
import unicodedata

# Applied in order to lower-case NFKD text. Both regular expression dialects read them alike.
NORMALIZATION_RULES = [
    (r"[\u0300-\u036f]", ""),  # Accents.
    (r"\u00d7", "x"),  # The multiplication sign.
    (r"([0-9]+)", r" \1 "),  # "AL204" equals "AL-204", and "8mm" equals "8 mm".
    (r"[^a-z0-9]+", " "),
    (r"([0-9]) x (?=[0-9])", r"\1x"),  # A size such as "60 x 60" is one term.
]
STOP_WORDS = frozenset(
    {"and", "con", "de", "del", "el", "en", "for", "la", "of", "para", "the", "with", "x", "y"}
)
PLURAL_ENDINGS = [("s", ""), ("es", ""), ("ies", "y"), ("ces", "z"), ("ves", "f")]
MIN_SINGULAR_LENGTH = 3
MAX_TERM_COUNT = 12


def build_vector_sql(text_sql: str, weight: str) -> str:
    """Return an immutable SQL expression for the tsvector of the expression `text_sql`."""
    sql = f"lower(normalize({text_sql}, NFKD))"
    for pattern, replacement in NORMALIZATION_RULES:
        sql = f"regexp_replace({sql}, '{pattern}', '{replacement}', 'g')"
    return f"setweight(to_tsvector('simple', {sql}), '{weight}')"


def split_terms(text: str) -> list[str]:
    normalized_text = unicodedata.normalize("NFKD", text).lower()
    for pattern, replacement in NORMALIZATION_RULES:
        normalized_text = re.sub(pattern, replacement, normalized_text)
    return normalized_text.split()


def parse_query(query: str) -> list[str]:
    """Return the terms of `query`. The last may be half typed, so it is never a stop word."""
    terms = split_terms(query)[:MAX_TERM_COUNT]
    return [term for term in terms[:-1] if term not in STOP_WORDS] + terms[-1:]


def list_word_forms(term: str) -> list[str]:
    """Return `term` and each English or Spanish singular that it could be the plural of."""
    singulars = [
        term.removesuffix(plural) + singular
        for plural, singular in PLURAL_ENDINGS
        if term.endswith(plural)
    ]
    return [term, *(word for word in singulars if len(word) >= MIN_SINGULAR_LENGTH)]


def build_match_query(terms: list[str]) -> str:
    """Return a tsquery that requires each of `terms`, as a prefix or in the singular."""
    clauses = []
    for index, term in enumerate(terms, start=1):
        # In "8 mm", the finished number must not match "80".
        is_finished_number = term.isdigit() and index < len(terms)
        forms = [term, f"{term}x:*"] if is_finished_number else [f"{term}:*"]
        clauses.append(f"({' | '.join(forms + list_word_forms(term)[1:])})")
    return " & ".join(clauses)


def build_rank_query(terms: list[str]) -> str:
    """Return a tsquery of whole words, so that "tap" ranks taps above tape."""
    return " | ".join(form for term in terms for form in list_word_forms(term))
