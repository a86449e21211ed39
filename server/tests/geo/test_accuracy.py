import pytest

from roamink.geo.dataset import load_geocoder
from tests.geo.points import calculate_city_accuracy, read_points


def geocode_point(point):
    return load_geocoder().reverse_geocode(point["latitude"], point["longitude"])


@pytest.mark.parametrize("set_name", ["tuning", "holdout"])
def test_finds_the_country_of_every_point(set_name):
    points = read_points(set_name)

    actual = {point["name"]: geocode_point(point).country_code for point in points}

    assert actual == {point["name"]: point["countryCode"] for point in points}


@pytest.mark.parametrize("set_name", ["tuning", "holdout"])
def test_finds_the_city_of_at_least_96_percent_of_points(set_name):
    points = read_points(set_name)

    cities = [geocode_point(point).city for point in points]

    assert calculate_city_accuracy(points, cities) >= 0.96
