from io import BytesIO

from PIL import Image


def build_image_bytes(size=(1600, 1200), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def open_image(response):
    return Image.open(BytesIO(response.data))
