from apiflask import APIBlueprint

from longtail.localization import get_request_language
from longtail.weather import service
from longtail.weather.schemas import Weather

blueprint = APIBlueprint("weather", __name__)


@blueprint.get("/areas/<slug:area_id>/weather")
@blueprint.output(Weather)
def get_weather(area_id: str) -> Weather:
    """Return the cached forecast, sea, air quality and radar of an area, and the dive report."""
    return service.get_weather(area_id, get_request_language())
