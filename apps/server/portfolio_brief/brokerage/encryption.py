import json
from dataclasses import asdict
from datetime import datetime

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder

from portfolio_brief.brokerage.gateway import AuthorizationError, Tokens


def encrypt_text(text: str) -> str:
    return _build_cipher().encrypt(text.encode()).decode()


def decrypt_text(ciphertext: str) -> str:
    try:
        return _build_cipher().decrypt(ciphertext).decode()
    except InvalidToken as error:
        raise AuthorizationError("No key in BROKERAGE_TOKEN_KEYS decrypts the value.") from error


def encrypt_tokens(tokens: Tokens) -> str:
    return encrypt_text(json.dumps(asdict(tokens), cls=DjangoJSONEncoder))


def decrypt_tokens(ciphertext: str) -> Tokens:
    fields = json.loads(decrypt_text(ciphertext))
    expires_at = fields.pop("expires_at")
    return Tokens(**fields, expires_at=expires_at and datetime.fromisoformat(expires_at))


def _build_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.BROKERAGE_TOKEN_KEYS])
