"""The app's bundled data must agree with what the server returns."""

import json
from pathlib import Path

import pytest
import shapely
from shapely.geometry import shape

from roamink.geo.dataset import load_geocoder

ASSETS_DIRECTORY = Path(__file__).parents[3] / "assets" / "geo"


def read_asset(file_name):
    return json.loads((ASSETS_DIRECTORY / file_name).read_bytes())


@pytest.fixture(scope="module")
def country_codes():
    return set(load_geocoder().countries.country_codes)


@pytest.fixture(scope="module")
def fills():
    features = read_asset("countries.json")["features"]
    return {item["properties"]["countryCode"]: shape(item["geometry"]) for item in features}


def test_every_country_code_has_a_name(country_codes):
    assert set(read_asset("country-names.json")) == country_codes


def test_every_country_code_has_a_fill(country_codes, fills):
    assert {code for code, fill in fills.items() if fill.area > 0} == country_codes


def test_every_country_code_is_in_the_world_outline(country_codes):
    assert set(read_asset("world-outline.json")["countries"]) == country_codes


def test_fills_do_not_overlap(fills):
    union = shapely.union_all(list(fills.values()))

    assert sum(fill.area for fill in fills.values()) == pytest.approx(union.area, abs=1e-6)


@pytest.mark.parametrize(
    ("latitude", "longitude", "expected"),
    [
        pytest.param(48.8566, 2.3522, ["FR"], id="Paris"),
        pytest.param(60.1, 10.75, ["NO"], id="Oslo"),
        pytest.param(42.6629, 21.1655, ["XK"], id="Pristina"),
        pytest.param(47.141, 9.5215, ["LI"], id="Vaduz"),
        pytest.param(4, -53, ["GF"], id="French Guiana"),
        pytest.param(-29.6, 28.2, ["LS"], id="Lesotho"),
        pytest.param(42, 50.5, [], id="Caspian Sea"),
    ],
)
def test_only_the_expected_fill_covers_a_point(fills, latitude, longitude, expected):
    point = shapely.Point(longitude, latitude)

    assert [code for code, fill in fills.items() if fill.covers(point)] == expected
