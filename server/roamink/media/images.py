from io import BytesIO

from PIL import Image, ImageOps

from roamink.errors import ApiError, ErrorCode

MAX_PIXEL_COUNT = 4096 * 4096
THUMBNAIL_SIZE = (512, 512)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


def create_thumbnail(image_bytes: bytes) -> bytes:
    """Return an upright JPEG of at most THUMBNAIL_SIZE, without metadata."""
    pixel_count_error = ApiError(
        ErrorCode.INVALID_IMAGE, f"The image has more than {MAX_PIXEL_COUNT} pixels."
    )
    try:
        with Image.open(BytesIO(image_bytes), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise pixel_count_error
            thumbnail = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise pixel_count_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "The body is not a complete JPEG, PNG or WebP image."
        ) from error
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    # Pillow copies a comment and XMP from info into the output.
    thumbnail.info.clear()
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
