from datetime import date
from decimal import Decimal

from plomada.media.models import MediaPurpose
from plomada.money_entries.models import EntryCategory, EntryKind, MoneyEntry
from tests.media.factories import create_photo
from tests.support.factories import save_record


def _create_entry(project, amount, vat_amount="0", **fields):
    amounts = {"amount": Decimal(amount), "vat_amount": Decimal(vat_amount)}
    defaults = {"date": date(2027, 1, 12)}
    return save_record(MoneyEntry(project_id=project.id, **defaults | amounts | fields))


def create_income(project, amount="1000", **fields):
    defaults = {"kind": EntryKind.INCOME, "category": EntryCategory.CLIENT_PAYMENT}
    return _create_entry(project, amount, **defaults | fields)


def create_expense(project, amount="100", **fields):
    defaults = {"kind": EntryKind.EXPENSE, "category": EntryCategory.MATERIALS}
    return _create_entry(project, amount, **defaults | fields)


def create_receipt(user):
    return create_photo(user, MediaPurpose.RECEIPT)
