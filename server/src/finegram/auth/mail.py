"""The mail queue. A row is claimed with SKIP LOCKED, so concurrent workers send it once."""

import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from finegram.auth.codes import generate_code
from finegram.auth.models import PendingMail, SignInCode
from finegram.core.clock import get_current_time
from finegram.core.dependencies import Resources
from finegram.core.mailer import Mail, MailDeliveryError

logger = logging.getLogger(__name__)

INVITATION_RETRY_PERIOD = timedelta(days=7)
FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 900


def queue_invitation(session: Session, recipient: str, business_name: str) -> None:
    now = get_current_time()
    session.add(
        PendingMail(
            recipient=recipient,
            business_name=business_name,
            due_at=now,
            expires_at=now + INVITATION_RETRY_PERIOD,
        )
    )


def compose_mail(session: Session, resources: Resources, pending: PendingMail) -> Mail:
    if pending.sign_in_code_id is None:
        body = (
            f"{pending.business_name} has invited you to join them on Finegram.\n\n"
            f"Open the Finegram app and sign in with {pending.recipient} to get started.\n"
        )
        return Mail(pending.recipient, "You're invited to Finegram", body)
    code = generate_code(resources.settings, session.get_one(SignInCode, pending.sign_in_code_id))
    # Locks the code row, so a verification that outruns this transaction waits for the hash.
    session.flush()
    body = (
        f"Your Finegram sign-in code is {code}.\n\n"
        "It works once, for 10 minutes. If you didn't ask for it, you can ignore this e-mail.\n"
    )
    return Mail(pending.recipient, "Your Finegram sign-in code", body)


def deliver_mail(session: Session, resources: Resources, pending: PendingMail) -> None:
    now = get_current_time()
    if pending.expires_at <= now:
        session.delete(pending)
        return
    try:
        resources.mailer.send_mail(compose_mail(session, resources, pending))
    except MailDeliveryError as error:
        delay = min(FIRST_RETRY_DELAY_SECONDS * 2**pending.attempt_count, MAX_RETRY_DELAY_SECONDS)
        logger.warning("pending_mail %s will be retried in %d s: %s", pending.id, delay, error)
        pending.attempt_count += 1
        pending.due_at = now + timedelta(seconds=delay)
    else:
        session.delete(pending)


def deliver_due_mails(resources: Resources) -> None:
    is_due = PendingMail.due_at <= get_current_time()
    claim = select(PendingMail).where(is_due).order_by(PendingMail.due_at).limit(1)
    while True:
        with resources.session_factory.begin() as session:
            pending = session.scalar(claim.with_for_update(skip_locked=True))
            if pending is None:
                return
            deliver_mail(session, resources, pending)
