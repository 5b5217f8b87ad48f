import hmac
import secrets

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from tarazu.auth.code_hashes import hash_code
from tarazu.auth.models import EmailCode, User
from tarazu.auth.users import get_or_create_user
from tarazu.clock import MINUTE_MS, get_time_ms
from tarazu.errors import ApiError
from tarazu.mail import Mail, Mailer
from tarazu.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_FAILURE_COUNT = 5


class InvalidCodeError(ApiError):
    default_code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("code is wrong, expired or already used")


def send_email_code(session: Session, settings: Settings, mailer: Mailer, email: str) -> None:
    """Never read the users table, so neither the reply nor its timing reveals an account."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(settings, f"{email}:{code}"),
        "failure_count": 0,
        "expires_at": get_time_ms() + CODE_LIFETIME_MINUTES * MINUTE_MS,
    }
    session.exec(
        insert(EmailCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    session.commit()
    body = (
        f"Your Tarazu sign-in code is {code}.\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.\n"
        "If you did not ask for it, you can ignore this email.\n"
    )
    mailer.send_mail(Mail(recipient=email, subject=f"{code} is your Tarazu code", body=body))


def verify_email_code(session: Session, settings: Settings, email: str, code: str) -> User:
    # The row lock serializes parallel attempts, so each one is counted.
    email_code = session.get(EmailCode, email, with_for_update=True)
    if email_code is None or email_code.expires_at <= get_time_ms():
        raise InvalidCodeError
    if not hmac.compare_digest(email_code.code_hash, hash_code(settings, f"{email}:{code}")):
        email_code.failure_count += 1
        if email_code.failure_count >= MAX_FAILURE_COUNT:
            session.delete(email_code)
        session.commit()
        raise InvalidCodeError
    session.delete(email_code)
    return get_or_create_user(session, email)
