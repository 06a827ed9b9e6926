"""The numbered and captioned photos, two to a row."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

from reportlab.lib.utils import ImageReader

from plenum.photos.images import downscale_photo
from plenum.reports.pdf import styles
from plenum.reports.pdf.blocks import Block, build_text
from plenum.reports.pdf.pagination import Section
from plenum.reports.pdf.painter import PagePainter
from plenum.reports.pdf.reading_cells import PhotoNumbers
from plenum.reports.pdf.typography import truncate_text
from plenum.reports.pdf.wording import describe_location, format_date
from plenum.reports.snapshot import ItemResponse, ReportSnapshot

PHOTOS_PER_ROW = 2
COLUMN_GAP = 16
FRAME_WIDTH = (styles.CONTENT_WIDTH - COLUMN_GAP) / PHOTOS_PER_ROW
FRAME_HEIGHT = 160
ROW_HEIGHT = FRAME_HEIGHT + 49
# About 250 pixels an inch in the frame, which keeps a report with many photos small enough to mail.
MAX_PIXEL_SIZE = (880, 560)


class CaptionedPhoto(NamedTuple):
    # None until the photo is uploaded.
    path: Path | None
    title: str
    caption_lines: list[str]


@dataclass(kw_only=True, slots=True)
class PhotoRow(Block):
    photos: list[CaptionedPhoto]

    def draw(self, painter: PagePainter, top: float) -> None:
        for index, photo in enumerate(self.photos):
            draw_photo(painter, photo, styles.MARGIN + index * (FRAME_WIDTH + COLUMN_GAP), top)


def draw_photo(painter: PagePainter, photo: CaptionedPhoto, x: float, top: float) -> None:
    painter.draw_box(x, top, FRAME_WIDTH, FRAME_HEIGHT, styles.GREY_TINT)
    if photo.path:
        image = ImageReader(BytesIO(downscale_photo(photo.path, MAX_PIXEL_SIZE)))
        bottom = styles.PAGE_HEIGHT - top - FRAME_HEIGHT
        painter.canvas.drawImage(
            image, x, bottom, FRAME_WIDTH, FRAME_HEIGHT, preserveAspectRatio=True
        )
    else:
        centre_x, centre_y = x + FRAME_WIDTH / 2, top + FRAME_HEIGHT / 2 - styles.CAPTION.size
        message = ("This photo has not been uploaded yet.",)
        painter.draw_lines(message, styles.CAPTION, centre_x, centre_y, "center")
    title = truncate_text(photo.title, styles.CELL_STRONG, FRAME_WIDTH)
    y = painter.draw_lines((title,), styles.CELL_STRONG, x, top + FRAME_HEIGHT + 5)
    lines = tuple(truncate_text(line, styles.CAPTION, FRAME_WIDTH) for line in photo.caption_lines)
    painter.draw_lines(lines, styles.CAPTION, x, y)


def index_photos(snapshot: ReportSnapshot) -> dict[UUID, ItemResponse]:
    """Return the response that shows each photo, in the order in which photos are numbered."""
    return {
        photo_id: entry for entry in snapshot.responses for photo_id in entry.response.photo_ids
    }


def number_photos(snapshot: ReportSnapshot) -> PhotoNumbers:
    return {photo_id: number for number, photo_id in enumerate(index_photos(snapshot), start=1)}


def build_photo_section(snapshot: ReportSnapshot) -> Section:
    photos = [
        caption_photo(snapshot, entry, photo_id, number)
        for number, (photo_id, entry) in enumerate(index_photos(snapshot).items(), start=1)
    ]
    rows = [
        PhotoRow(height=ROW_HEIGHT, photos=photos[start : start + PHOTOS_PER_ROW])
        for start in range(0, len(photos), PHOTOS_PER_ROW)
    ]
    return Section("Photos", [*build_text("Photos", styles.SECTION_TITLE, space_after=10), *rows])


def caption_photo(
    snapshot: ReportSnapshot, entry: ItemResponse, photo_id: UUID, number: int
) -> CaptionedPhoto:
    item, reading, response = entry
    subject = reading.step.label
    if response.deficiency_status:
        subject = f"Deficiency {response.deficiency_number}: {response.deficiency_description}"
    entry_date = format_date(snapshot.convert_to_local_time(response.entered_at))
    return CaptionedPhoto(
        path=snapshot.photo_paths.get(photo_id),
        title=f"Photo {number} · {describe_location(item)}",
        caption_lines=[subject, f"{entry_date} · {item.system_title}"],
    )
