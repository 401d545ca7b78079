import re

from portfolio_brief.markets.models import MAX_NAME_LENGTH

SECURITY_TYPE_PATTERN = re.compile(
    r"\s*-?\s*\b(Common Stock|Common Shares|Ordinary Shares?|American Depositary Shares?)\b.*$",
    re.IGNORECASE,
)
LEGAL_SUFFIX_PATTERN = re.compile(
    r"([,\s]+(Inc|Incorporated|Corp|Corporation|Co|Ltd|Limited|plc|N\.V|S\.A|\(The\))\.?)+"
    r"(?=([\s-]+Class [A-Z])?$)",
    re.IGNORECASE,
)


def shorten_company_name(name: str) -> str:
    """Return the name as it is spoken: "Apple Inc. - Common Stock" becomes "Apple"."""
    name = " ".join(name.replace("\0", "").split())
    short_name = LEGAL_SUFFIX_PATTERN.sub("", SECURITY_TYPE_PATTERN.sub("", name))
    return (short_name.replace(" - ", " ").rstrip(" ,&") or name)[:MAX_NAME_LENGTH]
