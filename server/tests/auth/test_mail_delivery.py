"""Mail over real SMTP, to an aiosmtpd server on loopback."""

from contextlib import contextmanager
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from finegram.auth.mail import deliver_due_mails, queue_invitation
from finegram.core import mailer as mailer_module
from finegram.core.mailer import Mail, MailDeliveryError, SmtpMailer
from finegram.settings import MailSettings
from tests.support.api import verify_code
from tests.support.concurrency import find_free_port
from tests.support.servers import create_server, extract_code

EMAIL = "user@example.com"


class SmtpInbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipients = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients += envelope.rcpt_tos
        return self.reply

    @contextmanager
    def accept_connections(self):
        controller = Controller(self, "127.0.0.1", self.port, server_hostname="localhost")
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    def get_codes(self):
        return [extract_code(message.get_content()) for message in self.messages]


@pytest.fixture
def inbox():
    return SmtpInbox()


@pytest.fixture
def mailer(inbox):
    url = f"smtp://127.0.0.1:{inbox.port}"
    return SmtpMailer(MailSettings(smtp_url=url, mail_from="Finegram <mail@example.com>"))


@pytest.fixture
def smtp_server(database_url, tmp_path, mailer):
    with create_server(database_url, tmp_path, mailer=mailer) as server:
        yield server


def start_sign_in(server):
    assert server.client.post("/auth/start", json={"email": EMAIL}).status_code == 200


def queue_invitations(server, *recipients, business_name="Test business"):
    with server.resources.session_factory.begin() as session:
        for recipient in recipients:
            queue_invitation(session, recipient, business_name)


def test_mailed_code_signs_the_user_in(smtp_server, inbox):
    with inbox.accept_connections():
        start_sign_in(smtp_server)

    [code] = inbox.get_codes()
    assert inbox.recipients == [EMAIL]
    assert verify_code(smtp_server, EMAIL, code).status_code == 200


def test_code_and_invitation_are_delivered_once_after_an_outage(smtp_server, inbox, clock):
    queue_invitations(smtp_server, "staff@example.com")
    start_sign_in(smtp_server)

    with inbox.accept_connections():
        for _ in range(2):
            clock.shift(timedelta(minutes=1))
            deliver_due_mails(smtp_server.resources)

    assert inbox.recipients == ["staff@example.com", EMAIL]
    code = extract_code(inbox.messages[1].get_content())
    assert verify_code(smtp_server, EMAIL, code).status_code == 200


@pytest.mark.usefixtures("predictable_codes")
def test_retry_mints_a_new_code(smtp_server, inbox, clock):
    with inbox.accept_connections():
        inbox.reply = "451 Try again later"
        start_sign_in(smtp_server)
        inbox.reply = "250 OK"
        clock.shift(timedelta(seconds=11))
        deliver_due_mails(smtp_server.resources)

    assert inbox.get_codes() == ["111111", "222222"]
    assert verify_code(smtp_server, EMAIL, "111111").status_code == 401
    assert verify_code(smtp_server, EMAIL, "222222").status_code == 200


def test_code_is_not_delivered_after_its_request_expired(smtp_server, inbox, clock):
    start_sign_in(smtp_server)
    clock.shift(timedelta(minutes=11))

    with inbox.accept_connections():
        deliver_due_mails(smtp_server.resources)

    assert inbox.messages == []
    assert smtp_server.execute_sql("SELECT id FROM pending_mails") == []


def test_mail_that_cannot_be_composed_does_not_block_the_queue(smtp_server, inbox):
    queue_invitations(smtp_server, "broken\n@example.com", EMAIL)

    with inbox.accept_connections():
        deliver_due_mails(smtp_server.resources)

    assert inbox.recipients == [EMAIL]


def test_business_name_stays_in_the_body_of_an_invitation(smtp_server, inbox):
    queue_invitations(smtp_server, EMAIL, business_name="Émeraude\r\nBcc: other@example.com")

    with inbox.accept_connections():
        deliver_due_mails(smtp_server.resources)

    [message] = inbox.messages
    assert (inbox.recipients, message["Bcc"]) == ([EMAIL], None)
    assert "Émeraude" in message.get_content()


def test_server_outside_loopback_must_offer_tls(mailer, inbox, monkeypatch):
    monkeypatch.setattr(mailer_module, "LOOPBACK_HOSTS", set())

    with inbox.accept_connections(), pytest.raises(MailDeliveryError, match="STARTTLS"):
        mailer.send_mail(Mail(EMAIL, "Subject", "Body"))

    assert inbox.messages == []
