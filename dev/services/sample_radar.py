"""Radar tiles of invented showers that drift across Phuket."""

import io
import math

from PIL import Image, ImageDraw, ImageFilter

TILE_SIZE = 256
DRIFT_PERIOD_S = 6 * 3600
DRIFT_DEGREES = 0.9
# Latitude, longitude at the start of the drift, and radius in degrees.
SHOWERS = [(8.05, 97.8, 0.13), (7.96, 97.95, 0.08), (7.62, 98.2, 0.11), (8.3, 98.3, 0.16)]
# Fraction of the radius and RGBA colour, from light to heavy rain.
INTENSITY_RINGS = [
    (1, (136, 221, 238, 170)),
    (0.62, (0, 119, 170, 210)),
    (0.25, (255, 238, 0, 230)),
]


def render_tile(time_s: int, zoom: int, tile_x: int, tile_y: int) -> bytes:
    world_size = TILE_SIZE * 2**zoom
    image = Image.new("RGBA", (TILE_SIZE, TILE_SIZE), (136, 221, 238, 0))
    draw = ImageDraw.Draw(image)
    drift = DRIFT_DEGREES * (time_s % DRIFT_PERIOD_S) / DRIFT_PERIOD_S
    for fraction, colour in INTENSITY_RINGS:
        for lat, lng, radius in SHOWERS:
            x = (lng + drift + 180) / 360 * world_size - tile_x * TILE_SIZE
            mercator_y = math.asinh(math.tan(math.radians(lat))) / math.pi
            y = (1 - mercator_y) / 2 * world_size - tile_y * TILE_SIZE
            size = radius * fraction / 360 * world_size
            draw.ellipse([x - size, y - size * 0.7, x + size, y + size * 0.7], fill=colour)
    output = io.BytesIO()
    image.filter(ImageFilter.GaussianBlur(1)).save(output, "PNG")
    return output.getvalue()
