"""The steps of a sign-in, as the app and the browser perform them."""

import re
from urllib.parse import parse_qsl, urlsplit

from django.core import mail

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def start_sign_in(client, **fields):
    body = {
        "code_challenge": CODE_CHALLENGE,
        "state": "app-state",
        "redirect_uri": "portfoliobrief://auth",
        **fields,
    }
    return client.post("/auth/start", body, content_type="application/json")


def open_sign_in_page(client, **fields):
    url = urlsplit(start_sign_in(client, **fields).json()["authorization_url"])
    return client.get(f"{url.path}?{url.query}", follow=True)


def request_mailed_code(client, email="new@example.com", **fields):
    open_sign_in_page(client, **fields)
    client.post("/auth/email", {"email": email})
    return re.search(r"\d{8}", mail.outbox[-1].body).group()


def read_redirect_query(response):
    return dict(parse_qsl(urlsplit(response["Location"]).query))


def obtain_authorization_code(client, email="new@example.com"):
    response = client.post("/auth/code", {"code": request_mailed_code(client, email)})
    return read_redirect_query(response)["code"]


def exchange_code(client, code, **fields):
    body = {"code": code, "code_verifier": CODE_VERIFIER, **fields}
    return client.post("/auth/callback", body, content_type="application/json")
