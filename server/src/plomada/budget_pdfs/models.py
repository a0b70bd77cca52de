import uuid

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.budgets.models import Budget
from plomada.core.generated_files import GeneratedFile
from plomada.core.localization import Language


class BudgetPdf(GeneratedFile):
    """One rendering of a budget. A sent budget has at most one per language and price option."""

    __tablename__ = "budget_pdfs"
    __table_args__ = (
        Index(
            None,
            "budget_id",
            "language",
            "has_line_prices",
            unique=True,
            postgresql_where=text("NOT is_draft AND state <> 'failed'"),
        ),
    )

    content_type = "application/pdf"

    owner_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The row outlives a deleted draft, so that `purge_draft_pdfs` still finds its object.
    budget_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey(Budget.id, ondelete="SET NULL"), index=True
    )
    language: Mapped[Language]
    has_line_prices: Mapped[bool]
    # Whether the budget was a draft when this rendering was requested.
    is_draft: Mapped[bool]
    file_name: Mapped[str]

    budget: Mapped[Budget | None] = relationship()

    @property
    def storage_key(self) -> str:
        return f"users/{self.owner_id}/budget-pdfs/{self.id}.pdf"
