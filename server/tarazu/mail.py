import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from tarazu.errors import ServiceUnavailableError
from tarazu.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            with self._open_connection() as connection:
                if settings.security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if settings.username:
                    connection.login(settings.username, settings.password.get_secret_value())
                connection.send_message(self._build_message(mail))
        except OSError as error:
            # An SMTP server's message can quote the recipient, so only the class is logged.
            logger.error(
                "SMTP delivery through %s:%d failed with %s",
                settings.host,
                settings.port,
                type(error).__name__,
            )
            raise ServiceUnavailableError("SMTP delivery failed", "mail_failed") from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = mail.recipient
        # A subject can contain a business name, and a header cannot contain a line break.
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid()
        message.set_content(mail.body)
        return message
