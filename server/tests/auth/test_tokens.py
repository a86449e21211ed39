from uuid import uuid4

import pytest

from tests.support.device import create_token
from tests.support.records import create_place

PROTECTED_ROUTES = [
    ("POST", "/sync/push"),
    ("GET", "/sync/pull"),
    ("DELETE", "/sync/journal"),
    ("PUT", f"/media/{uuid4()}"),
    ("GET", f"/media/{uuid4()}"),
]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES, ids=lambda value: value[:7])
@pytest.mark.parametrize(
    "headers",
    [{}, {"Authorization": "Bearer short"}, {"Authorization": f"Bearer {create_token()}"}],
    ids=["missing", "malformed", "unknown"],
)
def test_responds_401_without_a_bound_token(client, method, path, headers):
    response = client.open(path, method=method, headers=headers)

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_sign_out_revokes_the_token(device):
    device.request("POST", "/auth/sign-out")

    assert device.request("GET", "/sync/pull").status_code == 401


def test_sign_out_keeps_the_journal_for_other_installs(device, create_device):
    other_device, place = create_device(), create_place()
    device.push(place)

    device.request("POST", "/auth/sign-out")

    assert other_device.pull_all() == [place]


def test_repeated_sign_out_succeeds(device):
    device.request("POST", "/auth/sign-out")

    assert device.request("POST", "/auth/sign-out").status_code == 204
