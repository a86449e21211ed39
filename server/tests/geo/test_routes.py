import pytest

PARIS_URL = "/geo/reverse?lat=48.8566&lng=2.3522"


def test_returns_the_address_without_sign_in(client):
    response = client.get(PARIS_URL)

    assert response.json == {
        "address": "Paris, Île-de-France, France",
        "city": "Paris",
        "countryCode": "FR",
    }


def test_returns_null_fields_on_the_open_sea(client):
    response = client.get("/geo/reverse?lat=0&lng=0")

    assert response.json == {"address": None, "city": None, "countryCode": None}


@pytest.mark.parametrize("query", ["lat=90&lng=180", "lat=-90&lng=-180", "lat=1e-7&lng=0"])
def test_accepts_boundary_values(client, query):
    assert client.get(f"/geo/reverse?{query}").status_code == 200


@pytest.mark.parametrize(
    ("query", "parameter"),
    [
        ("lng=2", "lat"),
        ("lat=48", "lng"),
        ("lat=&lng=2", "lat"),
        ("lat=north&lng=2", "lat"),
        ("lat=NaN&lng=2", "lat"),
        ("lat=48&lng=Infinity", "lng"),
        ("lat=90.01&lng=2", "lat"),
        ("lat=48&lng=-180.01", "lng"),
    ],
)
def test_names_the_invalid_parameter(client, query, parameter):
    response = client.get(f"/geo/reverse?{query}")

    assert response.status_code == 422
    assert response.json["message"].startswith(f"{parameter}:")


@pytest.mark.parametrize("settings_overrides", [{"geo_rate_limit": "2/hour"}])
def test_refuses_requests_over_the_rate_limit(client):
    status_codes = [client.get(PARIS_URL).status_code for _ in range(3)]

    assert status_codes == [200, 200, 429]
