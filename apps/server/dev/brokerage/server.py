"""HTTP routes of the fake brokerage. docs/brokerage.md lists the control routes."""

import base64
import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path
from typing import Any
from urllib.parse import parse_qs, parse_qsl, unquote, urlencode, urlsplit

from django.template import Context, Engine

from dev.brokerage.client_settings import CLIENT_ID, CLIENT_SECRET
from dev.brokerage.provider import FakeBrokerage, Fault, Reply

ACCOUNTS_PATH = "/fdx/v6/accounts"
CLIENT_CREDENTIALS = "Basic " + base64.b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()
NOT_FOUND: Reply = (404, {"message": "Unknown route"})
PAGES = Engine(dirs=[str(Path(__file__).parent / "pages")])


class FakeBrokerageServer(ThreadingHTTPServer):
    def __init__(self, port: int) -> None:
        super().__init__(("127.0.0.1", port), RequestHandler)
        self.brokerage = FakeBrokerage()
        self.url = f"http://127.0.0.1:{self.server_port}"


class RequestHandler(BaseHTTPRequestHandler):
    server: FakeBrokerageServer

    def do_GET(self) -> None:
        self._handle_request()

    def do_POST(self) -> None:
        self._handle_request()

    def log_message(self, format: str, *args: Any) -> None:
        """Disable the access log, whose URLs hold authorization codes."""

    def _handle_request(self) -> None:
        brokerage = self.server.brokerage
        url = urlsplit(self.path)
        query = dict(parse_qsl(url.query))
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        brokerage.request_log.append((self.command, url.path))

        if brokerage.fault and url.path.startswith(brokerage.fault.path_prefix):
            self._send(brokerage.fault.status, brokerage.fault.body, "application/json")
            return
        match self.command, url.path:
            case "GET", "/oauth/authorize":
                self._send_page("portal.html", accounts=brokerage.accounts)
            case "POST", "/oauth/authorize":
                self._redirect_with_decision(query, parse_qs(body))
            case "GET", "/return":
                self._send_page("return.html")
            case "POST", "/oauth/token" | "/oauth/revoke":
                self._send_json(self._handle_client_request(url.path, dict(parse_qsl(body))))
            case "GET", path if path.startswith(ACCOUNTS_PATH):
                self._send_json(self._handle_accounts_request(path, query))
            case "POST", path if path.startswith("/control/"):
                self._send_json(self._handle_control_request(path.removeprefix("/control/")))
            case _:
                self._send_json(NOT_FOUND)

    def _redirect_with_decision(self, query: dict[str, str], form: dict[str, list[str]]) -> None:
        if query.get("client_id") != CLIENT_ID or query.get("code_challenge_method") != "S256":
            result = {"error": "invalid_request"}
        elif form.get("decision") == ["allow"]:
            grant = self.server.brokerage.create_grant(
                account_ids=form.get("account", []),
                code_challenge=query["code_challenge"],
                redirect_uri=query["redirect_uri"],
            )
            result = {"code": str(grant.code)}
        else:
            result = {"error": "access_denied"}
        self.send_response(303)
        parameters = urlencode({**result, "state": query["state"]})
        self.send_header("Location", f"{query['redirect_uri']}?{parameters}")
        self.end_headers()

    def _handle_client_request(self, path: str, form: dict[str, str]) -> Reply:
        if self.headers.get("Authorization") != CLIENT_CREDENTIALS:
            return 401, {"error": "invalid_client"}
        if path == "/oauth/token":
            return self.server.brokerage.issue_tokens(form)
        return self.server.brokerage.revoke_token(form.get("token", ""))

    def _handle_accounts_request(self, path: str, query: dict[str, str]) -> Reply:
        brokerage = self.server.brokerage
        brokerage.is_responsive.wait()
        access_token = self.headers.get("Authorization", "").removeprefix("Bearer ")
        if path == ACCOUNTS_PATH:
            return brokerage.list_accounts(access_token, query.get("pageKey", ""))
        return brokerage.get_account(access_token, unquote(path.removeprefix(f"{ACCOUNTS_PATH}/")))

    def _handle_control_request(self, action: str) -> Reply:
        brokerage = self.server.brokerage
        match action:
            case "expire-access-tokens":
                brokerage.expire_access_tokens()
            case "expire-grants":
                brokerage.expire_grants()
            case "fail":
                brokerage.fault = Fault(ACCOUNTS_PATH)
            case "paginate":
                brokerage.page_size = 1
            case "empty":
                brokerage.accounts = []
            case "reset":
                brokerage.reset_behavior()
            case _:
                return NOT_FOUND
        return 200, {}

    def _send_page(self, template_name: str, **context: Any) -> None:
        page = PAGES.get_template(template_name).render(Context(context))
        self._send(200, page, "text/html; charset=utf-8")

    def _send_json(self, reply: Reply) -> None:
        status, payload = reply
        self._send(status, json.dumps(payload), "application/json")

    def _send(self, status: int, body: str, content_type: str) -> None:
        content = body.encode()
        self.send_response(status)
        self.send_header("Content-Type", content_type)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)
