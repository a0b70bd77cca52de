import uuid
from decimal import Decimal
from typing import TypedDict

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.catalogue.search_terms import build_vector_sql
from plomada.core.arithmetic import ZERO, apply_discount
from plomada.core.database import Base, MoneyColumn, PercentageColumn, PrimaryKey
from plomada.core.units import Unit

SEARCH_VECTOR_SQL = " || ".join(
    [
        build_vector_sql("name || ' ' || sku", "A"),
        build_vector_sql("category || ' ' || coalesce(finish, '')", "C"),
    ]
)


class Spec(TypedDict):
    name: str
    value: str


class Supplier(Base):
    __tablename__ = "suppliers"
    __table_args__ = (
        CheckConstraint("default_discount_pct BETWEEN 0 AND 100", "default_discount_pct"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    conditions: Mapped[str] = mapped_column(default="")
    default_discount_pct: Mapped[PercentageColumn] = mapped_column(default=ZERO)
    active: Mapped[bool] = mapped_column(default=True)


class Product(Base):
    """Without `has_own_discount`, `discount_pct` follows the supplier's default."""

    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("supplier_id", "sku"),
        CheckConstraint("list_price >= 0", "list_price"),
        CheckConstraint("discount_pct BETWEEN 0 AND 100", "discount_pct"),
        Index(None, "category", "id"),
        # Covers the counts of facets, categories and suppliers.
        Index(
            None,
            "supplier_id",
            "category",
            "finish",
            postgresql_include=["discount_pct"],
            postgresql_where=text("active"),
        ),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    supplier_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("suppliers.id"))
    sku: Mapped[str]
    name: Mapped[str]
    category: Mapped[str]
    finish: Mapped[str | None]
    unit: Mapped[Unit]
    list_price: Mapped[MoneyColumn]
    discount_pct: Mapped[PercentageColumn]
    has_own_discount: Mapped[bool] = mapped_column(default=True)
    image_urls: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    specs: Mapped[list[Spec]] = mapped_column(JSONB, default=list, deferred=True)
    training_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("courses.id", ondelete="SET NULL"), index=True
    )
    active: Mapped[bool] = mapped_column(default=True)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_SQL, persisted=True), deferred=True
    )

    supplier: Mapped[Supplier] = relationship()

    @property
    def discounted_price(self) -> Decimal:
        return apply_discount(self.list_price, self.discount_pct)

    @property
    def is_available(self) -> bool:
        return self.active and self.supplier.active


# Orders like `discounted_price`, without its division and rounding.
SCALED_PRICE = Product.list_price * (100 - Product.discount_pct)
Index("ix_products_price", SCALED_PRICE)
Index("ix_products_discount", Product.discount_pct.desc(), Product.id)
Index("ix_products_category_price", Product.category, SCALED_PRICE)
Index("ix_products_category_discount", Product.category, Product.discount_pct.desc(), Product.id)


class SearchWord(Base):
    """A word that occurs in some product. Typos are corrected against these."""

    __tablename__ = "search_words"
    __table_args__ = (
        Index(None, "word", postgresql_using="gist", postgresql_ops={"word": "gist_trgm_ops"}),
    )

    word: Mapped[str] = mapped_column(primary_key=True)
