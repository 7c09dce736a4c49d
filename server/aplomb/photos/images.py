from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from aplomb.photos.errors import InvalidImageError, PhotoTooLargeError

MAX_PIXEL_COUNT = 50_000_000
STORED_SIZE_PX = 1600
JPEG_QUALITY = 88
ACCEPTED_FORMATS = ["JPEG", "PNG"]


def normalize_image(file: BinaryIO) -> bytes:
    """Returns an upright JPEG of at most STORED_SIZE_PX a side, without metadata. CPU-bound."""
    try:
        # Image.open reads only the header, so an oversized image is rejected before it is decoded.
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise PhotoTooLargeError
            return _encode_jpeg(image)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    # Pillow raises SyntaxError and ValueError, besides OSError, on a corrupt file.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error


def _encode_jpeg(image: Image.Image) -> bytes:
    # These two steps bound memory: JPEG decodes at a reduced scale, and NEAREST needs no full-size copy.
    scale = min(1, STORED_SIZE_PX / max(image.size))
    image.draft("RGB", (max(1, round(image.width * scale)), max(1, round(image.height * scale))))
    image.thumbnail((2 * STORED_SIZE_PX, 2 * STORED_SIZE_PX), Image.Resampling.NEAREST, reducing_gap=None)

    ImageOps.exif_transpose(image, in_place=True)
    rgb_image = image.convert("RGB")
    rgb_image.thumbnail((STORED_SIZE_PX, STORED_SIZE_PX))
    # Pillow would carry a JPEG comment over from info.
    rgb_image.info.clear()
    output = BytesIO()
    rgb_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
