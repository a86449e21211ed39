from urllib.parse import parse_qsl, urlsplit

import pytest

from roamink.auth.sign_ins import delete_expired_sign_ins
from tests.support.database import execute_sql
from tests.support.device import Device, create_token
from tests.support.processes import find_free_port
from tests.support.records import create_place

APP_LINK = "app.roamink.journal://sign-in"
EXPIRE_SIGN_INS = "UPDATE sign_ins SET expires_at = now() - interval '1 second'"


@pytest.fixture
def settings_overrides(issuer):
    return {"oidc_issuer": issuer.url}


@pytest.fixture
def device(client):
    return Device(client, create_token())


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def request_sign_in(device, redirect_uri=APP_LINK):
    return device.request("POST", "/auth/sign-in", json={"redirectUri": redirect_uri})


def authorize(device, issuer, **claims):
    return issuer.authorize(request_sign_in(device).json["authorizationUrl"], **claims)


def open_callback(device, query):
    return device.client.get("/auth/callback", query_string=query)


def fetch_code(device, issuer, **claims):
    return parse_query(open_callback(device, authorize(device, issuer, **claims)).location)["code"]


def exchange_code(device, code):
    return device.request("POST", "/auth/exchange", json={"code": code})


def sign_in(device, issuer, **claims):
    return exchange_code(device, fetch_code(device, issuer, **claims)).json["journalId"]


def test_requests_only_the_openid_scope_with_pkce(device):
    query = parse_query(request_sign_in(device).json["authorizationUrl"])

    assert (query["scope"], query["code_challenge_method"]) == ("openid", "S256")


def test_installs_of_one_subject_share_a_journal(client, device, issuer):
    other_device, place = Device(client, create_token()), create_place()
    assert sign_in(device, issuer) == sign_in(other_device, issuer)

    device.push(place)

    assert other_device.pull_all() == [place]


def test_signing_in_as_another_subject_changes_the_journal(device, issuer):
    first_journal_id = sign_in(device, issuer)
    device.push(create_place())

    assert sign_in(device, issuer, sub="ben") != first_journal_id
    assert device.pull_all() == []


def test_journal_id_is_unchanged_after_the_journal_is_deleted(device, issuer):
    journal_id = sign_in(device, issuer)
    device.request("DELETE", "/sync/journal")

    assert sign_in(device, issuer) == journal_id


def test_token_is_unbound_until_the_code_is_exchanged(device, issuer):
    fetch_code(device, issuer)

    assert device.request("GET", "/sync/pull").status_code == 401


def test_rejects_a_reused_code(device, issuer):
    code = fetch_code(device, issuer)
    assert exchange_code(device, code).status_code == 200

    assert exchange_code(device, code).json["code"] == "invalid_sign_in"


def test_rejects_an_expired_code(device, issuer, database_url):
    code = fetch_code(device, issuer)
    execute_sql(database_url, EXPIRE_SIGN_INS)

    assert exchange_code(device, code).json["code"] == "invalid_sign_in"


def test_rejects_a_code_from_another_install(client, device, issuer):
    code = fetch_code(device, issuer)

    assert exchange_code(Device(client, create_token()), code).json["code"] == "invalid_sign_in"


def test_rejects_a_reused_state(device, issuer):
    query = authorize(device, issuer)
    open_callback(device, query)

    assert open_callback(device, query).location == f"{APP_LINK}?error=failed"


def test_rejects_an_expired_state(device, issuer, database_url):
    query = authorize(device, issuer)
    execute_sql(database_url, EXPIRE_SIGN_INS)

    assert open_callback(device, query).location == f"{APP_LINK}?error=failed"


@pytest.mark.parametrize("redirect_uri", ["https://other.test/sign-in", f"{APP_LINK}.other", ""])
def test_rejects_a_redirect_uri_outside_the_allow_list(device, redirect_uri):
    assert request_sign_in(device, redirect_uri).status_code == 422


@pytest.mark.parametrize(
    ("callback_fields", "expected_error"),
    [
        ({"error": "access_denied"}, "cancelled"),
        ({"error": "server_error"}, "failed"),
        ({"code": "unknown"}, "failed"),
    ],
)
def test_returns_to_the_app_with_the_error(device, issuer, callback_fields, expected_error):
    response = open_callback(device, authorize(device, issuer) | callback_fields)

    assert response.location == f"{APP_LINK}?error={expected_error}"


@pytest.mark.parametrize(
    "claims", [{"nonce": "other"}, {"aud": "other"}, {"iss": "http://other.test"}, {"exp": 1}]
)
def test_fails_when_the_id_token_is_invalid(device, issuer, claims):
    response = open_callback(device, authorize(device, issuer, **claims))

    assert response.location == f"{APP_LINK}?error=failed"


@pytest.mark.parametrize(
    "settings_overrides", [{"oidc_issuer": f"http://127.0.0.1:{find_free_port()}"}]
)
def test_responds_503_when_the_issuer_is_unreachable(device):
    assert request_sign_in(device).status_code == 503


def test_stores_no_token_subject_or_email(device, issuer, database_url):
    sign_in(device, issuer, sub="subject-ada", email="ada@roamink.test")

    rows = str(
        [
            execute_sql(database_url, f"TABLE {name}")
            for name in ("journals", "installs", "sign_ins")
        ]
    )

    secrets = [device.token, "subject-ada", "ada@roamink.test", "provider-token"]
    assert [secret for secret in secrets if secret in rows] == []


def test_sign_out_invalidates_an_unexchanged_code(device, issuer):
    code = fetch_code(device, issuer)
    device.request("POST", "/auth/sign-out")

    assert exchange_code(device, code).status_code == 400


def test_cleanup_job_deletes_only_expired_sign_ins(device, database_url):
    request_sign_in(device)
    execute_sql(database_url, EXPIRE_SIGN_INS)
    request_sign_in(device)

    delete_expired_sign_ins.delay()

    assert execute_sql(database_url, "SELECT expires_at > now() FROM sign_ins") == [(True,)]
