"""Expenses that follow each project's income, so that every month has a plausible margin."""

import io
from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from PIL import Image, ImageDraw, ImageFont
from sqlalchemy import select

from dev.demo.firm import DemoFirm, get_time_on
from dev.media import store_photo
from plomada.core.arithmetic import ZERO, round_money
from plomada.core.database import db
from plomada.media.models import MediaPurpose
from plomada.money_entries.models import EntryCategory, EntryKind, MoneyEntry
from plomada.money_entries.periods import get_month_range, get_month_start
from plomada.projects.models import Project

# The current month comes first.
MARGIN_PCT_BY_MONTHS_AGO = [29, 27, 25, 29, 27, 23, 26, 29, 27, 21, 25, 22]
RECEIPT_COUNT = 8
UNCONTRACTED_PROJECT_NAME = "Campanar painting"
UNCONTRACTED_DEPOSIT = Decimal("1500.00")

# Each category's share of a month's expenses, and the notes that its entries draw from.
EXPENSE_PLANS = [
    (EntryCategory.MATERIALS, 31, ["Porcelain tiles", "Plasterboard and studs", "Oak flooring"]),
    (EntryCategory.MATERIALS, 15, ["Taps and fittings", "Paint and primer", "Cable and sockets"]),
    (EntryCategory.MATERIALS, 3, ["Adhesive and grout", "Plaster and mesh", "Silicone and screws"]),
    (EntryCategory.LABOUR, 11, ["Crew wages"]),
    (EntryCategory.LABOUR, 7, ["Tiler's wages", "Painter's wages", "Labourer's wages"]),
    (EntryCategory.SUBCONTRACT, 29, ["Electrician", "Plumber", "Carpenter"]),
    (EntryCategory.OTHER, 4, ["Skip hire", "Tool hire", "Van and parking"]),
]


def _create_entry(
    project: Project, category: EntryCategory, note: str, day: date, amount: Decimal
) -> MoneyEntry:
    vat_pct = ZERO if category is EntryCategory.LABOUR else project.company.default_vat_pct
    return MoneyEntry(
        project=project,
        kind=EntryKind.INCOME if category is EntryCategory.CLIENT_PAYMENT else EntryKind.EXPENSE,
        date=day,
        amount=amount,
        vat_amount=round_money(amount * vat_pct / (100 + vat_pct)),
        category=category,
        note=note,
        created_at=get_time_on(day, hour=17),
    )


def _sum_monthly_income(project: Project) -> dict[date, Decimal]:
    income_by_month: dict[date, Decimal] = defaultdict(Decimal)
    entries = select(MoneyEntry).filter_by(project_id=project.id, kind=EntryKind.INCOME)
    for entry in db.session.scalars(entries.order_by(MoneyEntry.date)):
        income_by_month[get_month_start(entry.date)] += entry.amount
    return income_by_month


def _create_month_expenses(
    project: Project, month_start: date, income: Decimal, today: date
) -> list[MoneyEntry]:
    random = Random(f"{project.name} {month_start.month}")
    months_ago = (today.month - month_start.month) % 12
    margin_pct = MARGIN_PCT_BY_MONTHS_AGO[months_ago] + random.randint(-2, 2)
    last_day = min(get_month_range(month_start, 1).end_date, today)
    first_day = min(max(month_start, project.start_date), last_day)
    weights = [share * random.randint(850, 1150) for _, share, _ in EXPENSE_PLANS]
    total = income * (100 - margin_pct) / 100
    return [
        _create_entry(
            project,
            category,
            random.choice(notes),
            first_day + timedelta(days=random.randint(0, (last_day - first_day).days)),
            round_money(total * weight / sum(weights)),
        )
        for (category, _, notes), weight in zip(EXPENSE_PLANS, weights, strict=True)
    ]


def _render_receipt(entry: MoneyEntry) -> bytes:
    image = Image.new("RGB", (720, 960), "#8A8378")
    draw = ImageDraw.Draw(image)
    draw.rectangle((100, 60, 620, 900), "#FBFAF5")
    heading_font, font = ImageFont.load_default(38), ImageFont.load_default(26)
    draw.text((360, 150), "ALMACENES TURIA", "#222222", heading_font, "mm")
    draw.text((360, 205), entry.date.strftime("%d/%m/%Y"), "#555555", font, "mm")
    base = entry.amount - entry.vat_amount
    lines = [(entry.note, base), ("Base", base), ("IVA", entry.vat_amount), ("TOTAL", entry.amount)]
    for index, (label, amount) in enumerate(lines):
        top = 320 + index * 110
        draw.line((140, top - 40, 580, top - 40), "#CCCCCC", 2)
        draw.text((140, top), label, "#222222", font)
        draw.text((580, top), str(amount), "#222222", font, "ra")
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def seed_money_entries(firm: DemoFirm) -> None:
    project = next(item for item, _ in firm.projects if item.name == UNCONTRACTED_PROJECT_NAME)
    category, day = EntryCategory.CLIENT_PAYMENT, project.start_date
    db.session.add(_create_entry(project, category, "Deposit", day, UNCONTRACTED_DEPOSIT))

    expenses: list[MoneyEntry] = []
    for project, _ in firm.projects:
        for month_start, income in _sum_monthly_income(project).items():
            if income > 0:
                month_expenses = _create_month_expenses(project, month_start, income, firm.today)
                db.session.add_all(month_expenses)
                expenses += month_expenses

    purchases = [entry for entry in expenses if entry.category is EntryCategory.MATERIALS]
    for entry in sorted(purchases, key=lambda entry: entry.date)[-RECEIPT_COUNT:]:
        receipt = _render_receipt(entry)
        entry.receipt = store_photo(firm.company.owner, MediaPurpose.RECEIPT, receipt)
