from io import BytesIO
from pathlib import Path
from typing import IO

from PIL import Image, ImageOps

from plenum.errors import ApiError, ErrorCode

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 4096 * 4096
ACCEPTED_FORMATS = ("JPEG", "PNG")
THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 85


def normalise_photo(stream: IO[bytes]) -> bytes:
    """Decode the whole image, and return it upright as a JPEG without metadata."""
    try:
        with Image.open(stream, formats=ACCEPTED_FORMATS) as image:
            # Image.open has read only the header, so this check costs no decoding.
            if image.width * image.height > MAX_PHOTO_PIXELS:
                raise Image.DecompressionBombError
            return encode_jpeg(ImageOps.exif_transpose(image).convert("RGB"))
    except Image.DecompressionBombError as error:
        message = f"file must have at most {MAX_PHOTO_PIXELS} pixels"
        raise ApiError(413, ErrorCode.PHOTO_TOO_LARGE, message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file must be a complete JPEG or PNG image"
        raise ApiError(422, ErrorCode.INVALID_PHOTO, message) from error


def render_thumbnail(path: Path) -> bytes:
    with Image.open(path) as image:
        image.thumbnail(THUMBNAIL_SIZE)
        return encode_jpeg(image)


def encode_jpeg(image: Image.Image) -> bytes:
    # Pillow would copy a JPEG comment from info.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
