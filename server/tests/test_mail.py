import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.server_process import HOST, find_free_port
from tarazu.errors import ServiceUnavailableError
from tarazu.mail import Mail, SmtpMailer
from tarazu.settings import SmtpSettings
from tests.support.certificates import create_server_tls_context
from tests.support.smtp import Inbox

MAIL = Mail("ravi@example.com", "Join गुप्ता स्टोर on Tarazu", "Total: ₹1,180\n")


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def start_server(request, port):
    def start_controller(**options):
        controller = Controller(Inbox(), hostname=HOST, port=port, **options)
        controller.start()
        request.addfinalizer(controller.stop)
        return controller.handler

    return start_controller


@pytest.fixture
def trusted_tls_context(tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "server.pem"))
    return create_server_tls_context(HOST, tmp_path / "server.pem")


def send_mail(port, mail=MAIL, **settings):
    settings = {"host": HOST, "sender": "hello@example.com", "security": "none"} | settings
    SmtpMailer(SmtpSettings(port=port, **settings)).send_mail(mail)


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"tarazu", b"secret"), handled=False)


def test_a_mail_arrives_with_its_unicode_text(start_server, port):
    inbox = start_server()

    send_mail(port)

    [message] = inbox.messages
    assert Mail(message["To"], message["Subject"], message.get_content()) == MAIL


def test_a_line_break_in_the_subject_adds_no_header(start_server, port):
    inbox = start_server()

    send_mail(port, Mail("ravi@example.com", "Join Shop\r\nReply-To: other@example.com", "Body"))

    assert inbox.messages[0]["Subject"] == "Join Shop Reply-To: other@example.com"


def test_the_mailer_logs_in_after_starttls(start_server, port, trusted_tls_context):
    inbox = start_server(
        tls_context=trusted_tls_context, authenticator=authenticate_login, auth_required=True
    )

    send_mail(port, security="starttls", username="tarazu", password="secret")

    assert len(inbox.messages) == 1


def test_the_mailer_supports_implicit_tls(start_server, port, trusted_tls_context):
    inbox = start_server(ssl_context=trusted_tls_context)

    send_mail(port, security="tls")

    assert len(inbox.messages) == 1


def test_an_untrusted_certificate_is_refused(start_server, port, tmp_path):
    start_server(tls_context=create_server_tls_context(HOST, tmp_path / "server.pem"))

    with pytest.raises(ServiceUnavailableError):
        send_mail(port, security="starttls")


def test_the_mailer_does_not_fall_back_to_plain_text(start_server, port):
    start_server()

    with pytest.raises(ServiceUnavailableError):
        send_mail(port, security="starttls")
