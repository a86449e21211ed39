import json
import secrets
from typing import Any

from roamink.auth.installs import hash_secret
from tests.support.database import execute_sql
from tests.support.records import Record

INSERT_INSTALL = """
    WITH journal AS (
        INSERT INTO journals (identity_hash) VALUES (%s)
        ON CONFLICT (identity_hash) DO UPDATE SET identity_hash = excluded.identity_hash
        RETURNING id
    )
    INSERT INTO installs (token_hash, journal_id) SELECT %s, id FROM journal
"""


def create_token() -> str:
    return secrets.token_hex(32)


def create_install(database_url: str, subject: str) -> str:
    """Return a token that is bound to the journal of subject, without an issuer."""
    token = create_token()
    execute_sql(database_url, INSERT_INSTALL, hash_secret(subject), hash_secret(token))
    return token


def parse_success(response: Any) -> Any:
    assert response.status_code == 200, response.text
    return json.loads(response.text)


class Device:
    """Calls the API with one token, through a Flask test client or an HttpClient."""

    def __init__(self, client: Any, token: str) -> None:
        self.client = client
        self.token = token

    def request(self, method: str, path: str, **options: Any) -> Any:
        headers = {"Authorization": f"Bearer {self.token}"} | options.pop("headers", {})
        return getattr(self.client, method.lower())(path, headers=headers, **options)

    def push(self, *records: object) -> list[Record]:
        response = self.request("POST", "/sync/push", json={"records": records})
        results: list[Record] = parse_success(response)["results"]
        return results

    def pull_page(self, since: str = "", limit: int = 500) -> Any:
        return parse_success(self.request("GET", f"/sync/pull?since={since}&limit={limit}"))

    def pull_changes(self, since: str = "", limit: int = 500) -> tuple[list[Record], str]:
        """Return the records of every page after since, and the last change tag."""
        records: list[Record] = []
        while True:
            page = self.pull_page(since, limit)
            records += page["records"]
            since = page["changeTag"]
            if not page["hasMore"]:
                return records, since

    def pull_all(self) -> list[Record]:
        return self.pull_changes()[0]

    def upload(self, photo: Record, image: bytes) -> Any:
        return self.request("PUT", f"/media/{photo['id']}", data=image)

    def download(self, photo: Record) -> Any:
        return self.request("GET", f"/media/{photo['id']}")
