"""Outgoing mail. The connection uses TLS unless the SMTP server is on loopback."""

import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib

from finegram.settings import MailSettings

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}
SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Deliver `mail` or raise `MailDeliveryError`."""


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self.settings = settings

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.body)
        return message

    def send_mail(self, mail: Mail) -> None:
        url = self.settings.smtp_url
        uses_implicit_tls = url.scheme == "smtps"
        try:
            delivery = aiosmtplib.send(
                self.build_message(mail),
                hostname=str(url.host).strip("[]"),
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=uses_implicit_tls,
                start_tls=not uses_implicit_tls and url.host not in LOOPBACK_HOSTS,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
            asyncio.run(delivery)
        # ValueError is an unusable recipient. Uncaught, it would block every later mail.
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            raise MailDeliveryError(f"SMTP delivery via {url.host} failed: {error}") from error
