from io import BytesIO

from PIL import Image, ImageOps

from roamink.errors import ApiError, ErrorCode

MAX_PIXEL_COUNT = 4096 * 4096
MAX_SIDE_PIXELS = 512
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


def calculate_thumbnail_size(width: int, height: int) -> tuple[int, int]:
    """Image.thumbnail would round the short side of a very narrow image to 0."""
    scale = min(1, MAX_SIDE_PIXELS / max(width, height))
    return max(1, round(width * scale)), max(1, round(height * scale))


def create_thumbnail(image_bytes: bytes) -> bytes:
    """Return an upright JPEG of at most MAX_SIDE_PIXELS a side, without metadata."""
    pixel_count_error = ApiError(
        ErrorCode.INVALID_IMAGE, f"The image has more than {MAX_PIXEL_COUNT} pixels."
    )
    try:
        with Image.open(BytesIO(image_bytes), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise pixel_count_error
            upright = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise pixel_count_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "The body is not a complete JPEG, PNG or WebP image."
        ) from error
    thumbnail = upright.resize(calculate_thumbnail_size(*upright.size))
    # Pillow copies a comment and XMP from info into the output.
    thumbnail.info.clear()
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
