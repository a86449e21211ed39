from pydantic import Field

from roamink.schemas import ApiModel


class ReverseGeocodeQuery(ApiModel):
    lat: float = Field(ge=-90, le=90, description="Latitude in degrees")
    lng: float = Field(ge=-180, le=180, description="Longitude in degrees")


class ReverseGeocodeResult(ApiModel):
    """Every field is null on the open sea."""

    address: str | None = Field(description="City, region and country, as far as they are known")
    city: str | None = Field(description="Null when no town is within 25 km")
    country_code: str | None = Field(description="ISO 3166-1 alpha-2, or XK for Kosovo")
