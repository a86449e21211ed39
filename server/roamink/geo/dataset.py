"""Reads the files that `npm run build:geodata` writes."""

import csv
import gzip
import json
from functools import cache
from itertools import groupby
from operator import itemgetter
from pathlib import Path

from shapely.geometry import shape

from roamink.geo.areas import CountryIndex, LandIndex
from roamink.geo.geocoder import Geocoder
from roamink.geo.towns import TownIndex

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_geocoder() -> Geocoder:
    """Return the process's geocoder, reading its data on the first call."""
    return Geocoder(
        countries=_read_countries(),
        land=_read_land(),
        towns_by_country=_read_towns(),
        country_names=json.loads((DATA_DIRECTORY / "country-names.json").read_bytes()),
    )


def _read_countries() -> CountryIndex:
    with gzip.open(DATA_DIRECTORY / "countries.json.gz") as file:
        features = json.load(file)["features"]
    return CountryIndex(
        {feature["properties"]["countryCode"]: shape(feature["geometry"]) for feature in features}
    )


def _read_land() -> LandIndex:
    with gzip.open(DATA_DIRECTORY / "land.json.gz") as file:
        features = json.load(file)["features"]
    return LandIndex([shape(feature["geometry"]) for feature in features])


def _read_towns() -> dict[str, TownIndex]:
    with gzip.open(DATA_DIRECTORY / "towns.tsv.gz", "rt", encoding="utf-8", newline="") as file:
        rows = csv.reader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
        return {
            country_code: TownIndex(row[1:] for row in country_rows)
            for country_code, country_rows in groupby(rows, key=itemgetter(0))
        }
