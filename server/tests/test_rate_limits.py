import pytest


def request_sign_in(client, forwarded_for):
    return client.post("/auth/sign-in", json={}, headers={"X-Forwarded-For": forwarded_for})


@pytest.mark.parametrize(
    ("settings_overrides", "path"),
    [
        ({"auth_rate_limit": "1/hour"}, "/auth/exchange"),
        ({"media_rate_limit": "1/hour"}, "/media/6038fd99-1129-4d4a-b276-08e7c17d6985"),
        ({"support_rate_limit": "1/hour"}, "/support"),
        ({"sync_rate_limit": "1/hour"}, "/sync/push"),
    ],
)
def test_responds_429_with_retry_after_past_the_limit(device, path):
    method = "GET" if path.startswith("/media") else "POST"
    assert device.request(method, path).status_code != 429

    response = device.request(method, path)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


@pytest.mark.parametrize("settings_overrides", [{"sync_rate_limit": "1/hour"}])
def test_counts_installs_at_one_address_separately(device, create_device):
    device.pull_page()

    assert create_device().request("GET", "/sync/pull").status_code == 200


@pytest.mark.parametrize(
    ("settings_overrides", "second_forwarded_for", "expected_is_limited"),
    [
        ({"auth_rate_limit": "1/hour"}, "192.0.2.2", True),
        ({"auth_rate_limit": "1/hour", "trusted_proxy_count": 1}, "192.0.2.2", False),
        ({"auth_rate_limit": "1/hour", "trusted_proxy_count": 1}, "192.0.2.2, 192.0.2.1", True),
    ],
    ids=["no proxy", "another client", "entry added by the client"],
)
def test_reads_the_client_address_only_from_a_trusted_proxy(
    client, second_forwarded_for, expected_is_limited
):
    request_sign_in(client, "192.0.2.1")

    response = request_sign_in(client, second_forwarded_for)

    assert (response.status_code == 429) is expected_is_limited
