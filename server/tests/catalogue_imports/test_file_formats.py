import csv
import io
import zipfile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from plomada.catalogue_imports import table
from plomada.catalogue_imports.numbers import CURRENCY_SYMBOL, DecimalMark, parse_number
from tests.catalogue_imports.support import (
    FIXTURE_DIRECTORY,
    HEADER,
    analyze_import,
    build_csv,
    describe_products,
    import_file,
    list_issues,
    list_products,
    preview_file,
)

CLEAN_TEXT = (FIXTURE_DIRECTORY / "catalogue_clean.csv").read_text(encoding="utf-8")
EXPECTED_PRODUCTS = [
    (
        "Cerámica Alcor",
        "00123",
        "Gres porcelánico 60x60 arena mate",
        "Suelos",
        "m2",
        "50.00",
        "20.00",
    ),
    ("Cerámica Alcor", "AL-204", "Rodapié cerámico 8x60, blanco", "Suelos", "ml", "6.35", "12.50"),
    ("Baños Mirta", "BM-310", "Bañera exenta 170x80", "Sanitarios", "ud", "1711.00", "0.00"),
    ("Baños Mirta", "BM-77", 'Grifo monomando 1/2" cromado', "Grifería", "ud", "89.90", "15.00"),
    ("Morteros Segre", "MS-25", "Cemento cola flexible C2TE", "Adhesivos", "kg", "0.72", "8.00"),
]
DEFAULTS = {"defaultSupplier": "Alcor", "defaultCategory": "Suelos", "defaultUnit": "m2"}


def rewrite_clean_file(**dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(csv.reader(io.StringIO(CLEAN_TEXT)))
    return output.getvalue().encode()


def create_workbook():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr(zipfile.ZipInfo("xl/workbook.xml"), "<workbook/>")
    return output.getvalue()


EQUIVALENT_FILES = {
    "clean": CLEAN_TEXT.encode(),
    "spanish_excel": (FIXTURE_DIRECTORY / "catalogue_spanish_excel.csv").read_bytes(),
    "utf_8_bom": CLEAN_TEXT.encode("utf_8_sig"),
    "utf_16": CLEAN_TEXT.encode("utf_16"),
    "windows_1252": CLEAN_TEXT.encode("cp1252"),
    "tabs": rewrite_clean_file(delimiter="\t"),
    "quoted_semicolons": rewrite_clean_file(delimiter=";", quoting=csv.QUOTE_ALL),
    "carriage_returns": rewrite_clean_file(lineterminator="\r"),
    "upper_case_header": CLEAN_TEXT.replace(HEADER, HEADER.upper()).encode(),
    "title_rows": f"Price list, 2027\n\n{CLEAN_TEXT}\n,,,\n".encode(),
    "repeated_header": f"{CLEAN_TEXT}{HEADER}\n".encode(),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_equivalent_file_gives_the_same_products(operator, name):
    job = import_file(operator, EQUIVALENT_FILES[name])

    assert describe_products() == EXPECTED_PRODUCTS
    assert job["summary"]["errorCount"] == 0


@given(st.decimals(min_value=0, max_value=99_999_999, places=2))
def test_formatted_price_is_read_back_with_either_mark(price):
    english_text = f"€{price:,}"
    spanish_text = f"{price:,} €".translate(str.maketrans(",.", ".,"))

    assert parse_number(english_text, CURRENCY_SYMBOL, DecimalMark.POINT) == price
    assert parse_number(spanish_text, CURRENCY_SYMBOL, DecimalMark.COMMA) == price


def test_file_without_supplier_category_or_unit_asks_for_defaults(operator):
    job = preview_file(operator, build_csv("A1;Gres;25,20", header="Código;Descripción;Precio"))

    assert job["state"] == "needs_input"
    assert job["inspection"]["missingFields"] == ["supplier", "category", "unit"]


def test_defaults_complete_a_file_of_code_description_and_price(operator):
    import_file(
        operator, build_csv("A1;Gres;25,20", header="Código;Descripción;Precio"), **DEFAULTS
    )

    assert describe_products() == [("Alcor", "A1", "Gres", "Suelos", "m2", "25.20", "0.00")]


@pytest.mark.parametrize("content", [b"X;Y;Z\n25,20;A1;Gres", b"25,20;A1;Gres"])
def test_operator_maps_columns_with_unknown_or_no_headings(operator, content):
    import_file(operator, content, columnFields=["list_price", "sku", "name"], **DEFAULTS)

    assert describe_products() == [("Alcor", "A1", "Gres", "Suelos", "m2", "25.20", "0.00")]


def test_two_price_columns_ask_which_to_use(operator):
    content = build_csv("A1;Gres;25;20", header="Ref;Nombre;PVP;Precio")

    job = preview_file(operator, content, **DEFAULTS)

    assert (job["state"], job["inspection"]["contestedFields"]) == ("needs_input", ["list_price"])


def test_ambiguous_decimal_mark_is_asked(operator):
    job = preview_file(operator, build_csv("Mirta,B1,Bath,Baths,ud,1.710,0"))
    answered_job = analyze_import(operator, job, decimalMark="comma")

    assert (job["state"], job["inspection"]["decimalMarkDoubt"]) == ("needs_input", "1.710")
    assert answered_job["summary"]["examples"][0]["listPrice"] == "1710.00"


def test_discounts_that_may_be_fractions_are_asked(operator):
    job = preview_file(operator, build_csv("Mirta,B1,Bath,Baths,ud,100,0.125"))
    answered_job = analyze_import(operator, job, discountScale="fraction")

    assert (job["state"], job["inspection"]["discountScaleDoubt"]) == ("needs_input", "0.125")
    assert answered_job["summary"]["examples"][0]["price"] == "87.50"


def test_section_heading_is_skipped_and_listed(operator):
    job = import_file(operator, build_csv("FLOOR TILES,,,,,,", "Alcor,A1,Gres,Floors,m2,50,20"))

    assert len(list_products()) == 1
    assert list_issues(operator, job, isHeading=True) == [(2, "FLOOR TILES")]


@pytest.mark.parametrize(
    ("row", "expected_issue"),
    [
        ("Alcor,,Gres,Floors,m2,50,20", "The product code is missing."),
        ("Alcor,A2,Gres,Floors,m2,,20", "The price is missing."),
        ("Alcor,A2,Gres,Floors,m2,on request,20", "“on request” is not a price in euros above 0."),
        ("Alcor,A2,Gres,Floors,m2,$50,20", "“$50” is not a price in euros above 0."),
        ("Alcor,A2,Gres,Floors,m2,-5,20", "“-5” is not a price in euros above 0."),
        ("Alcor,A2,Gres,Floors,m2,0.725,20", "“0.725” has more than 2 decimals."),
        ("Alcor,A2,Gres,Floors,m2,50,40+5", "“40+5” is not a discount from 0 to 100."),
        ("Alcor,A2,Gres,Floors,box,50,20", "The unit “box” is unknown."),
        ("Alcor,A2,Gres,Floors,m2,50,25,", "The row has 8 cells instead of 7."),
        ("Alcor,A2,Gres,Floors,m2,5", "The row has 6 cells instead of 7."),
        ("Alcor,8.41235E+12,Gres,Floors,m2,50,20", "The spreadsheet shortened the code"),
        ("Alcor,A2,BaÃ±o,Floors,m2,50,20", "The row has damaged or hidden characters."),
        ("Alcor,A\0,Gres,Floors,m2,50,20", "The row has damaged or hidden characters."),
        (f"Alcor,{'9' * 65},Gres,Floors,m2,50,20", "is longer than 64 characters."),
        ("ALCOR,A1,Gres,Floors,m2,60,20", "The code is already on line 2"),
    ],
)
def test_bad_row_is_reported_with_its_line_and_left_out(operator, row, expected_issue):
    job = import_file(operator, build_csv('Alcor,A1,"Gres\nmate",Floors,m2,50.5,20', "", row))

    [(line, issue)] = list_issues(operator, job)
    assert line == 5
    assert expected_issue in issue
    assert [product.name for product in list_products()] == ["Gres mate"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"\n\n", "The file is empty."),
        (build_csv(), "The file has no products below its headings."),
        (build_csv('Alcor,A1,"Gres,Floors,m2,50,20'), "Line 2 has a quotation mark out of place."),
        (create_workbook(), "This is not a CSV file."),
    ],
)
def test_unreadable_file_fails_with_its_cause(operator, content, expected_message):
    job = preview_file(operator, content)

    assert job["state"] == "failed"
    assert job["failureMessage"].startswith(expected_message)


def test_file_over_50_mb_is_refused_before_its_upload(operator):
    response = operator.post("/operator/imports", {"fileName": "a.csv", "size": 50 * 2**20 + 1})

    assert response.json["message"] == "The file is larger than 50 MB. Split it in parts."


def test_file_over_the_row_limit_is_refused(operator, monkeypatch):
    monkeypatch.setattr(table, "MAX_ROW_COUNT", 4)

    assert "more than 500,000 rows" in preview_file(operator, CLEAN_TEXT.encode())["failureMessage"]
