"""Uploads are decoded and encoded again, which drops location data and all other metadata."""

from http import HTTPStatus
from io import BytesIO
from typing import BinaryIO, Literal

from PIL import Image, ImageOps

from finegram.core.errors import DomainError

PhotoSize = Literal["full", "thumbnail"]

MAX_PIXELS = 40_000_000
EDGE_BY_SIZE: dict[PhotoSize, int] = {"full": 1600, "thumbnail": 240}
JPEG_QUALITY = 85


def decode_image(upload: BinaryIO) -> Image.Image:
    try:
        image = Image.open(upload, formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_PIXELS:
            raise Image.DecompressionBombError(f"size {image.size} exceeds {MAX_PIXELS} pixels")
        image.thumbnail((EDGE_BY_SIZE["full"], EDGE_BY_SIZE["full"]))
        upright = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        message = "This photo is larger than the limit of 40 megapixels."
        raise DomainError("too_large", message, HTTPStatus.REQUEST_ENTITY_TOO_LARGE) from error
    # On corrupt EXIF data Pillow raises arbitrary types, IndexError among them.
    except Exception as error:
        message = "This file isn't a complete JPEG, PNG or WebP photo."
        raise DomainError("invalid_image", message) from error
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    return flattened


def render_sizes(upload: BinaryIO) -> dict[PhotoSize, bytes]:
    image = decode_image(upload)
    contents = {}
    for size, edge in EDGE_BY_SIZE.items():
        image.thumbnail((edge, edge))
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        contents[size] = output.getvalue()
    return contents
