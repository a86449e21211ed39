from dataclasses import dataclass

import shapely

from roamink.geo.areas import CountryIndex, LandIndex
from roamink.geo.schemas import ReverseGeocodeResult
from roamink.geo.towns import Town, TownIndex

# The polygons end at the antimeridian, so a point exactly on it could miss both sides.
MAX_LONGITUDE = 179.9999
MAX_LAND_DISTANCE_DEGREES = 0.5

OPEN_SEA = ReverseGeocodeResult(address=None, city=None, country_code=None)


@dataclass(frozen=True)
class Geocoder:
    countries: CountryIndex
    land: LandIndex
    towns_by_country: dict[str, TownIndex]
    country_names: dict[str, str]

    def reverse_geocode(self, latitude: float, longitude: float) -> ReverseGeocodeResult:
        longitude = min(max(longitude, -MAX_LONGITUDE), MAX_LONGITUDE)
        point = shapely.Point(longitude, latitude)
        country_code = self.countries.find_country_code(point)
        if country_code is None:
            return OPEN_SEA

        towns = self.towns_by_country.get(country_code)
        town = towns.find_town(latitude, longitude) if towns else None
        if town is None and not self.land.has_land_within(point, MAX_LAND_DISTANCE_DEGREES):
            return OPEN_SEA

        return ReverseGeocodeResult(
            address=format_address(town, self.country_names[country_code]),
            city=town.name if town else None,
            country_code=country_code,
        )


def format_address(town: Town | None, country_name: str) -> str:
    """Return "City, Region, Country" without empty or repeated parts."""
    if town is None:
        return country_name
    # A region such as "State of Berlin" adds nothing to "Berlin".
    is_named_after_town = f" {town.name} " in f" {town.region} "
    parts = [town.name, "" if is_named_after_town else town.region, country_name]
    return ", ".join(dict.fromkeys(part for part in parts if part))
