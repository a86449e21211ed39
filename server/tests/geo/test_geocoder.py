import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from roamink.geo.dataset import load_geocoder
from roamink.geo.geocoder import OPEN_SEA, format_address
from roamink.geo.towns import Town


def reverse_geocode(latitude, longitude):
    return load_geocoder().reverse_geocode(latitude, longitude)


@pytest.mark.parametrize(
    ("latitude", "longitude", "expected"),
    [
        pytest.param(48.8566, 2.3522, "FR", id="Paris"),
        pytest.param(59.9139, 10.7522, "NO", id="Oslo"),
        pytest.param(42.6629, 21.1655, "XK", id="Pristina"),
        pytest.param(47.141, 9.5215, "LI", id="Vaduz"),
        pytest.param(4.1755, 73.5093, "MV", id="Male"),
        pytest.param(4.9224, -52.3135, "GF", id="Cayenne"),
        pytest.param(-29.3151, 27.4869, "LS", id="Maseru"),
        pytest.param(44.9521, 34.1024, "UA", id="Simferopol"),
        pytest.param(35.125, 33.95, "CY", id="Famagusta"),
        pytest.param(28.4636, -16.2518, "ES", id="Tenerife"),
        pytest.param(35.8894, -5.3213, "ES", id="Ceuta"),
        pytest.param(-7.9467, -14.3559, "SH", id="Ascension"),
        pytest.param(-7.3133, 72.4111, "IO", id="Diego Garcia"),
        pytest.param(49.4322, -2.36, "GG", id="Sark"),
        pytest.param(17.6355, -63.2327, "BQ", id="Saba"),
        pytest.param(-90, 0, "AQ", id="South Pole"),
    ],
)
def test_finds_the_country(latitude, longitude, expected):
    assert reverse_geocode(latitude, longitude).country_code == expected


@pytest.mark.parametrize("longitude", [179.98, 180, -180, -179.9])
def test_finds_fiji_on_both_sides_of_the_antimeridian(longitude):
    assert reverse_geocode(-16.8, longitude).country_code == "FJ"


def test_names_only_the_country_far_from_any_town():
    result = reverse_geocode(-24, 126)

    assert (result.city, result.address) == (None, "Australia")


def test_treats_a_countrys_waters_far_from_land_as_open_sea():
    assert reverse_geocode(60, -86) == OPEN_SEA  # Hudson Bay


def test_finds_towns_in_western_sahara():
    assert reverse_geocode(27.1418, -13.188).city == "Laayoune"


def test_names_the_current_region_after_regions_were_redrawn():
    assert reverse_geocode(69.6489, 18.9551).address == "Tromsø, Troms, Norway"


@settings(derandomize=True, deadline=None)
@given(st.floats(-90, 90), st.floats(-180, 180))
def test_gives_an_address_exactly_when_it_gives_a_country(latitude, longitude):
    result = reverse_geocode(latitude, longitude)

    assert (result.address is None) == (result.country_code is None)


@pytest.mark.parametrize(
    ("town", "country_name", "expected"),
    [
        (Town("Paris", "Île-de-France"), "France", "Paris, Île-de-France, France"),
        (Town("Nouméa", ""), "New Caledonia", "Nouméa, New Caledonia"),
        (Town("Singapore", ""), "Singapore", "Singapore"),
        (Town("Berlin", "State of Berlin"), "Germany", "Berlin, Germany"),
        (Town("Mary", "Maryland"), "United States", "Mary, Maryland, United States"),
    ],
)
def test_formats_an_address_without_empty_or_repeated_parts(town, country_name, expected):
    assert format_address(town, country_name) == expected
