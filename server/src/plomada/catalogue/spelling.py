"""Reinterpretation of a query that matched nothing."""

import difflib
import uuid
from dataclasses import dataclass, field

from sqlalchemy import or_, select

from plomada.catalogue.models import SearchWord, Supplier
from plomada.catalogue.search_terms import STOP_WORDS, list_word_forms, split_terms
from plomada.core.database import db

MIN_WORD_LENGTH = 3
MIN_SIMILARITY = 0.75
CANDIDATE_COUNT = 20


@dataclass
class Interpretation:
    terms: list[str]
    supplier_ids: set[uuid.UUID] = field(default_factory=set)
    corrected_query: str | None = None


def _correct_word(term: str) -> str:
    if not term.isalpha() or len(term) < MIN_WORD_LENGTH:
        return term
    matches_term = or_(SearchWord.word.startswith(term), SearchWord.word.in_(list_word_forms(term)))
    if db.session.scalar(select(SearchWord.word).where(matches_term).limit(1)):
        return term
    # Trigrams shortlist the candidates; alone, they rate swapped letters too low.
    nearest_words = select(SearchWord.word).order_by(SearchWord.word.op("<->")(term))
    candidates = db.session.scalars(nearest_words.limit(CANDIDATE_COUNT)).all()
    return next(iter(difflib.get_close_matches(term, candidates, 1, MIN_SIMILARITY)), term)


def reinterpret_terms(terms: list[str]) -> Interpretation:
    """Drop stop words, turn words of a supplier's name into a filter, and correct the rest."""
    supplier_words = {
        supplier_id: split_terms(name)
        for supplier_id, name in db.session.execute(select(Supplier.id, Supplier.name))
    }
    interpretation = Interpretation([])
    displayed_terms = []
    for term in (term for term in terms if term not in STOP_WORDS):
        supplier_ids = {
            supplier_id
            for supplier_id, words in supplier_words.items()
            if len(term) >= MIN_WORD_LENGTH and any(word.startswith(term) for word in words)
        }
        if supplier_ids:
            interpretation.supplier_ids = interpretation.supplier_ids & supplier_ids or supplier_ids
            displayed_terms.append(term)
        else:
            interpretation.terms.append(_correct_word(term))
            displayed_terms.append(interpretation.terms[-1])
    if not set(displayed_terms) <= set(terms):
        interpretation.corrected_query = " ".join(displayed_terms)
    return interpretation
