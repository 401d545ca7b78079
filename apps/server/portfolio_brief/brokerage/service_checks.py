from portfolio_brief.brokerage.gateway import (
    Tokens,
    get_brokerage_gateway,
    is_brokerage_configured,
)


def check_brokerage() -> str:
    """Revoke an unknown token, which succeeds only with valid client credentials (RFC 7009)."""
    if not is_brokerage_configured():
        return "not configured"
    tokens = Tokens(access_token="service-check", refresh_token=None, expires_at=None)
    get_brokerage_gateway().revoke_tokens(tokens)
    return "the aggregator accepted the client credentials"
