from io import BytesIO
from pathlib import Path
from typing import IO

from PIL import ExifTags, Image, ImageOps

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
            return encode_jpeg(apply_orientation(image))
    except Image.DecompressionBombError as error:
        message = f"file must have at most {MAX_PHOTO_PIXELS} pixels"
        raise ApiError(413, ErrorCode.PHOTO_TOO_LARGE, message) from error
    # Pillow raises IndexError for an orientation tag whose value is truncated.
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        message = "file must be a complete JPEG or PNG image"
        raise ApiError(422, ErrorCode.INVALID_PHOTO, message) from error


def apply_orientation(image: Image.Image) -> Image.Image:
    """Return the upright RGB pixels of image, without its metadata."""
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    pixels = image.convert("RGB")
    # exif_transpose re-encodes every other EXIF tag, and raises if one of them is malformed.
    pixels.info.clear()
    pixels.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(pixels, in_place=True)
    return pixels


def downscale_photo(path: Path, max_size: tuple[int, int]) -> bytes:
    with Image.open(path) as image:
        image.thumbnail(max_size)
        return encode_jpeg(image)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
