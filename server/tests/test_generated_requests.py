from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.wsgi import serve_in_thread

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def settings_overrides(issuer, mail_sink):
    rate_limits = {"auth_rate_limit": "1000/second", "support_rate_limit": "1000/second"}
    return {"oidc_issuer": issuer.url} | mail_sink.settings | rate_limits


@pytest.fixture
def server_url(app):
    with serve_in_thread(app) as url:
        yield url


@schema.parametrize()
@hypothesis_settings(
    max_examples=40, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_generated_request_gets_a_documented_response(case, server_url, device):
    headers = {"Authorization": f"Bearer {device.token}"}

    case.call_and_validate(server_url, headers=headers, checks=CHECKS, allow_redirects=False)
