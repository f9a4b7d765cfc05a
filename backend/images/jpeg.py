from io import BytesIO
from typing import IO

from django.conf import settings
from PIL import Image

from common.errors import RequestTooLargeError
from images.errors import InvalidImageError

MAX_IMAGE_EDGE_PIXELS = 2048
OVERSIZED_MESSAGE = f"An image can be at most {MAX_IMAGE_EDGE_PIXELS:,} pixels wide or tall."


def read_jpeg(stream: IO[bytes] | None) -> bytes:
    """Read and verify a JPEG. Its byte count and dimensions are checked before it is decoded."""
    content = stream.read(settings.MAX_IMAGE_BYTES + 1) if stream else b""
    if len(content) > settings.MAX_IMAGE_BYTES:
        raise RequestTooLargeError(settings.MAX_IMAGE_BYTES)
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            if max(image.size) > MAX_IMAGE_EDGE_PIXELS:
                raise InvalidImageError(OVERSIZED_MESSAGE)
            image.load()
    except Image.DecompressionBombError as error:
        raise InvalidImageError(OVERSIZED_MESSAGE) from error
    except (OSError, ValueError) as error:
        raise InvalidImageError from error
    return content
