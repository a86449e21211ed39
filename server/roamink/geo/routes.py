from typing import Any

from flask_openapi3 import APIBlueprint

from roamink.errors import declare_errors
from roamink.geo.dataset import load_geocoder
from roamink.geo.schemas import ReverseGeocodeQuery, ReverseGeocodeResult
from roamink.rate_limits import limiter
from roamink.settings import get_settings

blueprint = APIBlueprint("geo", __name__, abp_responses=declare_errors())
limiter.limit(lambda: get_settings().geo_rate_limit)(blueprint)


@blueprint.get("/geo/reverse", operation_id="reverseGeocode", responses={200: ReverseGeocodeResult})
def reverse_geocode(query: ReverseGeocodeQuery) -> dict[str, Any]:
    """Find the city and country of a coordinate."""
    return load_geocoder().reverse_geocode(query.lat, query.lng).model_dump()
