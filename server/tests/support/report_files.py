"""Reads report files. Run as a script, for end-to-end tests, it saves FILE as FILE.json."""

import json
import sys
from io import BytesIO
from pathlib import Path

from openpyxl import load_workbook
from pypdf import PdfReader


def read_pdf_pages(content):
    """Return the text of each page, with each run of white space as one space."""
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(content)).pages]


def read_workbook_rows(content):
    """Return the rows of each sheet by its name. A row maps headers to its non-empty values."""
    rows_by_sheet_name = {}
    for sheet in load_workbook(BytesIO(content)):
        headers, *rows = sheet.iter_rows(values_only=True)
        rows_by_sheet_name[sheet.title] = [
            {header: value for header, value in zip(headers, row, strict=True) if value is not None}
            for row in rows
            if any(value is not None for value in row)
        ]
    return rows_by_sheet_name


if __name__ == "__main__":
    path = Path(sys.argv[1])
    read_content = read_pdf_pages if path.suffix == ".pdf" else read_workbook_rows
    Path(f"{path}.json").write_text(json.dumps(read_content(path.read_bytes()), default=str))
