"""Stand-ins for the SMTP mailer."""

import re
from http import HTTPStatus
from threading import Condition

from finegram.core.errors import DomainError
from finegram.core.mailer import Mail

CODE_PATTERN = re.compile(r"code is ([0-9]{6})\b")
CODE_TIMEOUT_SECONDS = 3


class MemoryMailer:
    """Keeps the newest sign-in code of each address until it is read."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}
        self.condition = Condition()

    def send_mail(self, mail: Mail) -> None:
        if match := CODE_PATTERN.search(mail.body):
            with self.condition:
                self.codes_by_email[mail.recipient] = match[1]
                self.condition.notify_all()

    def consume_code(self, email: str) -> str:
        """Blocks for the code, because the server sends mail after it has responded."""
        with self.condition:
            if self.condition.wait_for(lambda: email in self.codes_by_email, CODE_TIMEOUT_SECONDS):
                return self.codes_by_email.pop(email)
        message = f"No unread sign-in code was mailed to {email}."
        raise DomainError("not_found", message, HTTPStatus.NOT_FOUND)


class PrintingMailer(MemoryMailer):
    def send_mail(self, mail: Mail) -> None:
        print(f"\nMail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)
        super().send_mail(mail)
