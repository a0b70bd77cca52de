import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from plomada.catalogue.models import Spec
from plomada.core.database import Base, CreationTime, MoneyColumn, PercentageColumn, PrimaryKey
from plomada.core.localization import Language
from plomada.core.units import Unit

STORAGE_PREFIX = "catalogue-imports"


class ImportState(StrEnum):
    UPLOADING = "uploading"
    ANALYZING = "analyzing"
    NEEDS_INPUT = "needs_input"
    READY = "ready"
    APPLYING = "applying"
    APPLIED = "applied"
    FAILED = "failed"


class CatalogueImport(Base):
    """`revision` counts the analyses, so that a confirmation names the preview that it saw."""

    __tablename__ = "catalogue_imports"

    id: Mapped[PrimaryKey]
    file_name: Mapped[str]
    language: Mapped[Language]
    state: Mapped[ImportState] = mapped_column(default=ImportState.UPLOADING)
    revision: Mapped[int] = mapped_column(default=0)
    options: Mapped[dict[str, object]] = mapped_column(JSONB)
    inspection: Mapped[dict[str, object] | None] = mapped_column(JSONB)
    summary: Mapped[dict[str, object] | None] = mapped_column(JSONB)
    failure_message: Mapped[str | None]
    created_at: Mapped[CreationTime]
    applied_at: Mapped[datetime | None]

    @property
    def storage_key(self) -> str:
        return f"{STORAGE_PREFIX}/{self.id}.csv"


class StagedRow(Base):
    """A parsed line of an import's file. A row with an `issue` is reported and never applied.

    `supplier_id` has no foreign key, because a new supplier is created only on confirmation.
    """

    __tablename__ = "catalogue_import_rows"

    import_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("catalogue_imports.id", ondelete="CASCADE"), primary_key=True
    )
    line: Mapped[int] = mapped_column(primary_key=True)
    issue: Mapped[str | None]
    is_heading: Mapped[bool]
    supplier_id: Mapped[uuid.UUID | None]
    supplier_name: Mapped[str | None]
    sku: Mapped[str | None]
    name: Mapped[str | None]
    category: Mapped[str | None]
    finish: Mapped[str | None]
    unit: Mapped[Unit | None]
    list_price: Mapped[MoneyColumn | None]
    discount_pct: Mapped[PercentageColumn | None]
    image_urls: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    specs: Mapped[list[Spec] | None] = mapped_column(JSONB)
    training_id: Mapped[uuid.UUID | None]
