CLIENT_ID = "portfolio-brief-dev"
CLIENT_SECRET = "fake-client-secret"


def build_fake_brokerage_settings(server_url: str) -> dict[str, str]:
    """Return the Django settings that point the real adapter at the fake on `server_url`."""
    return {
        "BROKERAGE_API_URL": f"{server_url}/fdx/v6",
        "BROKERAGE_AUTHORIZATION_URL": f"{server_url}/oauth/authorize",
        "BROKERAGE_TOKEN_URL": f"{server_url}/oauth/token",
        "BROKERAGE_REVOCATION_URL": f"{server_url}/oauth/revoke",
        "BROKERAGE_REDIRECT_URI": f"{server_url}/return",
        "BROKERAGE_CLIENT_ID": CLIENT_ID,
        "BROKERAGE_CLIENT_SECRET": CLIENT_SECRET,
        "BROKERAGE_INSTITUTION": "Sample Securities",
    }
