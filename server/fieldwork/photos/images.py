"""Checks and scales JPEG bytes."""

from io import BytesIO

from PIL import Image, ImageOps

from common.errors import ApiError
from common.limits import MAX_PHOTO_SIDE_PX

THUMBNAIL_SIDE_PX = 512


def check_image(content: bytes) -> None:
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            if max(image.size) > MAX_PHOTO_SIDE_PX:
                message = f"The image size {image.size} has a side over {MAX_PHOTO_SIDE_PX} px."
                raise ApiError(400, "photo_invalid", message)
            # A truncated file or damaged EXIF data passes `verify`; only decoding it fails.
            ImageOps.exif_transpose(image, in_place=True)
    except ApiError:
        raise
    # For damaged EXIF data, Pillow raises many unrelated exception types.
    except Exception as error:
        raise ApiError(400, "photo_invalid", "The body is not a complete JPEG image.") from error


def render_thumbnail(content: bytes) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        image.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
        # Saving drops the EXIF orientation without rotating the pixels.
        ImageOps.exif_transpose(image).save(output, "JPEG")
    return output.getvalue()
