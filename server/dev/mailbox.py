from fastapi import APIRouter

from tarazu.mail import Mail


class ConsoleMailer:
    """Prints each mail's subject and keeps the mail in memory."""

    def __init__(self) -> None:
        self.sent_mail: list[Mail] = []

    def send_mail(self, mail: Mail) -> None:
        self.sent_mail.append(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)

    def list_mail(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.sent_mail if mail.recipient == recipient.lower()]


def create_mailbox_router(mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)
    router.add_api_route("/mail", mailer.list_mail)
    return router
