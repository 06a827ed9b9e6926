from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from plenum.reports.pdf.blocks import Block, sum_heights
from plenum.reports.pdf.styles import CONTENT_BOTTOM, CONTENT_TOP

CONTENT_HEIGHT = CONTENT_BOTTOM - CONTENT_TOP
# Bounds a chain of keeps_with_next, so that it always fits a page below a repeated header.
MAX_CHAIN_HEIGHT = CONTENT_HEIGHT / 2


class Section(NamedTuple):
    """Starts on a new page, and has an entry in the contents and the PDF's outline."""

    title: str
    blocks: list[Block]


@dataclass
class Page:
    section: Section
    starts_section: bool
    blocks: list[Block]


def paginate_section(section: Section) -> list[Page]:
    pages = [Page(section, starts_section=True, blocks=[])]
    used_height = 0.0
    for chain in split_chains(section.blocks):
        if pages[-1].blocks and used_height + sum_heights(chain) > CONTENT_HEIGHT:
            header = list(chain[0].continuation_header)
            pages.append(Page(section, starts_section=False, blocks=header))
            used_height = sum_heights(header)
        pages[-1].blocks += chain
        used_height += sum_heights(chain)
    return pages


def split_chains(blocks: list[Block]) -> Iterator[list[Block]]:
    """Yield the runs of blocks that must share a page."""
    chain: list[Block] = []
    for block in blocks:
        if chain and sum_heights(chain) + block.height > MAX_CHAIN_HEIGHT:
            yield chain
            chain = []
        chain.append(block)
        if not block.keeps_with_next:
            yield chain
            chain = []
    if chain:
        yield chain
