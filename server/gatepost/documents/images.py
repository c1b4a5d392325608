"""Decodes images in bounded memory, and encodes previews."""

import warnings
from io import BytesIO

import pillow_heif
from PIL import Image, ImageOps

from gatepost.documents import limits
from gatepost.documents.file_content import JpegImage
from gatepost.documents.model import UnreadableDocumentError

_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "TIFF", "BMP", "AVIF", "HEIF")
# Bounding the area, and not the longer side, keeps a long screenshot legible.
_MAX_WORKING_PIXELS = 4_000_000
_MAX_PREVIEW_PIXELS = 3_000_000
_MAX_SIDE_LENGTH = 16_000
_PREVIEW_QUALITY = 75
_DECODER_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, TypeError)
_DAMAGED_MESSAGE = "This picture is damaged and can't be opened."
_OVERSIZED_MESSAGE = (
    f"This picture is larger than the {limits.MAX_IMAGE_MEGAPIXELS} megapixel limit."
)

pillow_heif.register_heif_opener()
# open_image applies a lower limit than the one that this warning reports.
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


def open_image(content: bytes) -> Image.Image:
    """Reads only the header of `content`."""
    try:
        image = Image.open(BytesIO(content), formats=_FORMATS)
    except Image.DecompressionBombError as error:
        raise UnreadableDocumentError(_OVERSIZED_MESSAGE) from error
    except _DECODER_ERRORS as error:
        raise UnreadableDocumentError(_DAMAGED_MESSAGE) from error
    _validate_pixel_count(image)
    return image


def decode_page(image: Image.Image, page_index: int) -> Image.Image | None:
    """Returns a page as RGB with its EXIF orientation applied, or None after the last page."""
    try:
        # Only TIFF has pages. The frames of other formats are animation or depth maps.
        if page_index >= (getattr(image, "n_frames", 1) if image.format == "TIFF" else 1):
            return None
        if page_index:
            image.seek(page_index)
        _validate_pixel_count(image)
        image.draft("RGB", _fit_size(image, _MAX_WORKING_PIXELS))
        page = _convert_to_rgb(ImageOps.exif_transpose(image))
    except _DECODER_ERRORS as error:
        raise UnreadableDocumentError(_DAMAGED_MESSAGE) from error
    return page.resize(_fit_size(page, _MAX_WORKING_PIXELS), reducing_gap=2)


def encode_preview(image: Image.Image) -> JpegImage:
    """Returns a JPEG without metadata such as the photo's location."""
    preview = image.resize(_fit_size(image, _MAX_PREVIEW_PIXELS))
    preview.info.clear()
    output = BytesIO()
    preview.save(output, "JPEG", quality=_PREVIEW_QUALITY)
    return JpegImage(preview.width, preview.height, output.getvalue())


def _validate_pixel_count(image: Image.Image) -> None:
    if image.width * image.height > limits.MAX_IMAGE_PIXELS:
        raise UnreadableDocumentError(_OVERSIZED_MESSAGE)


def _fit_size(image: Image.Image, max_pixels: int) -> tuple[int, int]:
    area_scale = (max_pixels / (image.width * image.height)) ** 0.5
    scale = min(1, area_scale, _MAX_SIDE_LENGTH / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I;16"):
        # `convert` clips 16-bit values and does not scale them.
        return image.convert("I").point(lambda value: value / 256).convert("RGB")
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    page = Image.new("RGB", image.size, "white")
    page.paste(foreground, mask=foreground)
    return page
