from apiflask import APIBlueprint

from longtail.rates import service
from longtail.rates.models import BASE_CURRENCY
from longtail.rates.schemas import RateList

blueprint = APIBlueprint("rates", __name__)


@blueprint.get("/regions/<slug:region_id>/rates")
@blueprint.output(RateList)
def list_rates(region_id: str) -> RateList:
    """List one rate from the baht per currency. Empty until a rates feed has been fetched."""
    return RateList(base=BASE_CURRENCY, items=service.list_rates(region_id))
