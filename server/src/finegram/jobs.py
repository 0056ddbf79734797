"""Background jobs. The scheduler is only a timer: each job claims its work in the database."""

import logging
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.dialects.postgresql import insert

from finegram.auth.codes import delete_expired_codes
from finegram.auth.mail import deliver_due_mails
from finegram.auth.sessions import delete_expired_sessions
from finegram.core.clock import get_current_time
from finegram.core.dependencies import Resources
from finegram.core.models import JobRun
from finegram.stock.audit import find_stock_differences

logger = logging.getLogger(__name__)

STOCK_CHECK_HOUR_UTC = 22


def delete_expired_credentials(resources: Resources) -> None:
    with resources.session_factory.begin() as session:
        delete_expired_codes(session)
        delete_expired_sessions(session)


def run_nightly_stock_check(resources: Resources) -> None:
    with resources.session_factory.begin() as session:
        claim = insert(JobRun).values(name="check_stock", run_date=get_current_time().date())
        if session.scalar(claim.on_conflict_do_nothing().returning(JobRun.name)) is None:
            return
    with resources.session_factory.begin() as session:
        differences = find_stock_differences(session)
    for difference in differences:
        logger.error("stock level differs from the ledger: %s", difference)
    logger.info("stock check finished with %d differences", len(differences))


def create_scheduler(resources: Resources) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(deliver_due_mails, "interval", [resources], seconds=10)
    scheduler.add_job(delete_expired_credentials, "interval", [resources], minutes=10)
    scheduler.add_job(run_nightly_stock_check, "cron", [resources], hour=STOCK_CHECK_HOUR_UTC)
    return scheduler
