from io import BytesIO
from pathlib import Path

from PIL import Image

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
RENDER_BACKGROUND = (18, 18, 18)


def open_render(name="male-25") -> Image.Image:
    """Returns a 720 x 1280 render of a standing figure with known geometry."""
    with Image.open(REPOSITORY_DIRECTORY / f"e2e/fixtures/photos/{name}.jpg") as image:
        return image.copy()


def encode_image(image: Image.Image, image_format="JPEG", **options) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()
