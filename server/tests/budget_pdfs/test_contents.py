import pytest
import time_machine

from plomada.budgets.models import BudgetKind, BudgetState
from plomada.media.models import MediaPurpose
from tests.budget_pdfs.pdf_files import download_pdf, download_pdf_text, extract_page_texts
from tests.budgets.factories import create_budget
from tests.catalogue.factories import create_product
from tests.media.factories import create_photo

LINES = [
    {"chapter": "Tiling", "qty": "10", "unitPrice": "20", "discountPct": "10"},
    {"chapter": "Tiling", "qty": "2.25", "unitPrice": "64.22"},
    {"chapter": "Paint", "qty": "3", "unitPrice": "333.35", "vatPct": "9.5"},
]


@pytest.fixture
def sent_budget(project):
    return create_budget(project, BudgetState.SENT, LINES)


def test_it_names_both_parties_the_version_and_the_terms(contractor, sent_budget):
    text = download_pdf_text(contractor, sent_budget)

    expected_texts = [
        "Reformas Test",
        "Tax ID B12345674",
        "C. de Sueca 31, València",
        "+34 963 00 00 00",
        "Elena Soler",
        "C. de Cádiz 42",
        "Budget v1",
        "No. 0001",
        "Permits are not included.",
        "This document is not an invoice.",
    ]
    assert [expected for expected in expected_texts if expected not in text] == []


def test_its_dates_follow_the_companys_time_zone(contractor, project):
    with time_machine.travel("2027-01-31T23:30:00+00:00"):
        budget = create_budget(project, BudgetState.SENT)

    text = download_pdf_text(contractor, budget)

    assert "Issued on 1 February 2027 Valid until 3 March 2027" in text


def test_it_totals_each_chapter_and_each_vat_rate(contractor, sent_budget):
    text = download_pdf_text(contractor, sent_budget)

    assert "1. Tiling €324.50" in text
    assert (
        "Subtotal €1,324.55 VAT 21% on €324.50 €68.15 VAT 9.5% on €1,000.05 €95.00 Total €1,487.70"
    ) in text
    assert contractor.get(f"/budgets/{sent_budget.id}").json["total"] == "1487.70"


def test_it_is_written_in_spanish_on_request(contractor, sent_budget):
    text = download_pdf_text(contractor, sent_budget, language="es")

    assert "Presupuesto v1" in text
    assert "Total 1.487,70 €" in text


def test_hiding_line_prices_keeps_only_the_chapter_totals(contractor, sent_budget):
    text = download_pdf_text(contractor, sent_budget, hasLinePrices=False)

    assert "€324.50" in text
    assert [amount for amount in ("64.22", "144.50", "180.00") if amount in text] == []


def test_it_shows_no_cost_supplier_or_list_price(contractor, project):
    product = create_product(list_price=77, discount_pct=13)
    line = {"productId": str(product.id), "unitCost": "66.99"}

    text = download_pdf_text(contractor, create_budget(project, lines=[line]))

    private_values = ("66.99", "77.00", "13%", product.supplier.name)
    assert [value for value in private_values if value in text] == []


@pytest.mark.parametrize(
    "description",
    ["Baño de 8 m² a 40 € <b>&amp; ñ", '<img src="logo.png"> {{ 7 * 7 }} %(version)s'],
)
def test_users_text_is_printed_literally(contractor, project, description):
    budget = create_budget(project, lines=[{"description": description}])

    assert description in download_pdf_text(contractor, budget)


def test_a_description_longer_than_a_page_is_printed_whole(contractor, project):
    budget = create_budget(project, lines=[{"description": "step\n" * 150}])

    assert download_pdf_text(contractor, budget).count("step") == 150


def test_the_table_header_repeats_on_each_page_of_lines(contractor, project):
    page_texts = extract_page_texts(
        download_pdf(contractor, create_budget(project, lines=[{}] * 70))
    )

    line_pages = [text for text in page_texts if "Tiling" in text]
    assert len(line_pages) > 1
    assert all("DESCRIPTION" in text.replace(" ", "") for text in line_pages)


def test_a_sent_budget_keeps_the_details_that_it_was_sent_with(contractor, sent_budget):
    contractor.user.company.name = "Renamed Ltd"
    contractor.user.company.terms = "New terms."

    text = download_pdf_text(contractor, sent_budget)

    assert "Renamed" not in text
    assert "Permits are not included." in text


def test_a_draft_is_labelled(contractor, project):
    assert "Draft" in download_pdf_text(contractor, create_budget(project))


def test_a_change_order_prints_its_title_and_deductions(contractor, project):
    change_order = create_budget(
        project, lines=[{"qty": "-1"}], kind=BudgetKind.CHANGE_ORDER, title="No bidet"
    )

    text = download_pdf_text(contractor, change_order)

    assert "Change order 1" in text
    assert "No bidet" in text
    assert "Total -€1,210.00" in text


def test_it_embeds_the_logo(contractor, sent_budget):
    contractor.user.company.logo = create_photo(contractor.user, MediaPurpose.LOGO)

    assert len(download_pdf(contractor, sent_budget).pages[0].images) == 1


def test_it_is_set_in_the_packaged_font(contractor, sent_budget):
    fonts = download_pdf(contractor, sent_budget).pages[0]["/Resources"]["/Font"].values()

    assert {"Inter" in font.get_object()["/BaseFont"] for font in fonts} == {True}
