import hmac

from tarazu.settings import Settings


def hash_code(settings: Settings, code: str) -> str:
    """Use a keyed hash, because a short code's plain hash can be reversed by enumeration."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, code.encode(), "sha256").hexdigest()
