import uuid
from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plomada.auth.models import User
from plomada.core.database import Base, PercentageColumn, PrimaryKey
from plomada.media.models import Media


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    name: Mapped[str]
    tax_id: Mapped[str | None]
    address: Mapped[str | None]
    phone: Mapped[str | None]
    iban: Mapped[str | None]
    terms: Mapped[str] = mapped_column(default="")
    logo_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    default_vat_pct: Mapped[PercentageColumn] = mapped_column(default=Decimal("21.00"))
    time_zone: Mapped[str] = mapped_column(default="Europe/Madrid")

    owner: Mapped[User] = relationship(back_populates="company")
    logo: Mapped[Media | None] = relationship()

    def get_local_date(self) -> date:
        return datetime.now(ZoneInfo(self.time_zone)).date()
