from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert

from plomada.catalogue.models import Product, SearchWord
from plomada.core.database import db


def index_search_words(product_filter: ColumnElement[bool]) -> None:
    """Add the words of the products that match `product_filter` to the spelling dictionary."""
    word = func.unnest(func.tsvector_to_array(Product.search_vector)).label("word")
    words = select(word).where(product_filter).distinct().subquery()
    alphabetic_words = select(words).where(words.c.word.regexp_match("^[a-z]{2,}$"))
    db.session.execute(
        insert(SearchWord).from_select(["word"], alphabetic_words).on_conflict_do_nothing()
    )


def refresh_search_index(product_filter: ColumnElement[bool]) -> None:
    """Prepare search after a bulk write to the products that match `product_filter`."""
    index_search_words(product_filter)
    # Until autovacuum merges the index's pending entries, every search scans them all.
    db.session.execute(select(func.gin_clean_pending_list("ix_products_search_vector")))
