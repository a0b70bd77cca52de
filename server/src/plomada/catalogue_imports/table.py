"""A CSV file as a header and a stream of numbered rows."""

import csv
import re
import unicodedata
from collections import Counter
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from functools import lru_cache
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from charset_normalizer import from_path
from flask_babel import gettext as _

from plomada.catalogue_imports.columns import match_headings
from plomada.catalogue_imports.errors import UnreadableFileError
from plomada.catalogue_imports.numbers import CURRENCY_SYMBOL, DecimalMark, parse_number

MAX_ROW_COUNT = 500_000
MAX_COLUMN_COUNT = 200
SAMPLE_ROW_COUNT = 50
MIN_HEADING_COUNT = 2
DELIMITERS = ";\t,|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\ufeff\u00ad\x1a]")


class Row(NamedTuple):
    line: int
    cells: list[str]


@lru_cache(maxsize=1024)
def _clean_cell(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def _read_rows(path: Path, encoding: str, delimiter: str) -> Iterator[Row]:
    """Yield each row that is not blank, with the line that it starts on."""
    with path.open(encoding=encoding, newline="") as file:
        reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
        line = 1
        try:
            for cells in reader:
                if "".join(cells).strip():
                    yield Row(line, cells)
                line = reader.line_num + 1
        except csv.Error as error:
            message = _("Line %(line)s has a quotation mark out of place.", line=line)
            raise UnreadableFileError(message) from error


@dataclass(frozen=True)
class Table:
    """`width` is the usual cell count of a row. Without a header row, `header` is all blank."""

    path: Path
    encoding: str
    delimiter: str
    header: list[str]
    first_line: int
    width: int

    def read_rows(self) -> Iterator[Row]:
        """Yield the rows below the header, without the copies of it that printed lists repeat."""
        for line, cells in _read_rows(self.path, self.encoding, self.delimiter):
            cleaned_cells = [_clean_cell(cell) for cell in cells]
            if line >= self.first_line and any(cleaned_cells) and cleaned_cells != self.header:
                yield Row(line, cleaned_cells)

    def count_rows(self) -> int:
        rows = _read_rows(self.path, self.encoding, self.delimiter)
        data_rows = (row for row in rows if row.line >= self.first_line)
        row_count = sum(1 for _row in islice(data_rows, MAX_ROW_COUNT + 1))
        if row_count > MAX_ROW_COUNT:
            raise UnreadableFileError(_("The file has more than 500,000 rows. Split it in parts."))
        if row_count == 0:
            raise UnreadableFileError(_("The file has no products below its headings."))
        return row_count


def _read_sample(path: Path, encoding: str, delimiter: str) -> list[Row]:
    sample: list[Row] = []
    # A wrong delimiter misplaces quotation marks. `count_rows` reports a real fault.
    with suppress(UnreadableFileError):
        sample.extend(islice(_read_rows(path, encoding, delimiter), SAMPLE_ROW_COUNT))
    return sample


def _score_header(row: Row) -> tuple[int, int]:
    cells = row.cells[:MAX_COLUMN_COUNT]
    heading_count = len(match_headings(cells))
    filled_count = sum(1 for cell in cells if cell.strip())
    return heading_count if heading_count >= MIN_HEADING_COUNT else 0, filled_count


def _find_header(sample: list[Row]) -> Row:
    """Return the first row with the most known headings, or else with the most cells."""
    return max(sample, key=_score_header)


def _has_number(cells: list[str]) -> bool:
    return any(parse_number(cell, CURRENCY_SYMBOL, mark) for cell in cells for mark in DecimalMark)


def open_table(path: Path) -> Table:
    not_csv_message = _("This is not a CSV file. In your spreadsheet, save it as CSV UTF-8.")
    match = from_path(path, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None:
        raise UnreadableFileError(not_csv_message)
    encoding = match.encoding.replace("utf_8", "utf_8_sig")

    samples = {delimiter: _read_sample(path, encoding, delimiter) for delimiter in DELIMITERS}
    scores = {key: _score_header(_find_header(rows)) for key, rows in samples.items() if rows}
    if not scores:
        raise UnreadableFileError(_("The file is empty."))
    delimiter = max(scores, key=scores.__getitem__)
    heading_count, filled_count = scores[delimiter]
    line, cells = _find_header(samples[delimiter])
    if filled_count == 1 or "\0" in "".join(cells):
        raise UnreadableFileError(not_csv_message)
    if len(cells) > MAX_COLUMN_COUNT:
        raise UnreadableFileError(_("The file has more than 200 columns."))

    header = [_clean_cell(cell) for cell in cells]
    widths = Counter(len(row.cells) for row in samples[delimiter] if row.line >= line)
    width = max(len(header), widths.most_common(1)[0][0])
    if not heading_count and _has_number(header):
        return Table(path, encoding, delimiter, [""] * len(header), 1, width)
    return Table(path, encoding, delimiter, header, line + 1, width)
