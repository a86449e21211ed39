import secrets
import time
from urllib.parse import parse_qsl, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Flask, request
from joserfc import jwt
from joserfc.jwk import RSAKey


class FakeIssuer:
    """Serves discovery, keys and tokens over HTTP. authorize stands in for the login page."""

    def __init__(self):
        self.key = RSAKey.generate_key(2048, {"kid": "test"})
        self.url = None
        self.grants = {}
        self.app = Flask(__name__)
        self.app.get("/.well-known/openid-configuration")(self.get_metadata)
        self.app.get("/jwks")(self.get_keys)
        self.app.post("/token")(self.issue_token)

    def get_metadata(self):
        return {
            "issuer": self.url,
            "authorization_endpoint": f"{self.url}/authorize",
            "token_endpoint": f"{self.url}/token",
            "jwks_uri": f"{self.url}/jwks",
        }

    def get_keys(self):
        return {"keys": [self.key.as_dict(private=False)]}

    def authorize(self, authorization_url, **claims):
        """Return the query of the callback. claims override those of the ID token."""
        query = dict(parse_qsl(urlsplit(authorization_url).query))
        now = int(time.time())
        default_claims = {"iss": self.url, "sub": "ada", "aud": query["client_id"]}
        default_claims |= {"iat": now, "exp": now + 600, "nonce": query["nonce"]}
        code = secrets.token_hex()
        self.grants[code] = (query["code_challenge"], default_claims | claims)
        return {"state": query["state"], "code": code}

    def issue_token(self):
        challenge, claims = self.grants.pop(request.form["code"], (None, None))
        if challenge != create_s256_code_challenge(request.form["code_verifier"]):
            return {"error": "invalid_grant"}, 400
        id_token = jwt.encode({"alg": "RS256", "kid": "test"}, claims, self.key)
        return {"access_token": "provider-token", "token_type": "Bearer", "id_token": id_token}
