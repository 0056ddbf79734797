from datetime import timedelta
from functools import partial

from finegram import jobs
from finegram.auth.mail import deliver_due_mails, queue_invitation
from tests.support import api, builders
from tests.support.concurrency import run_concurrently
from tests.support.servers import create_server


def run_on_two_workers(server, photo_directory, job):
    with create_server(server.database_url, photo_directory, mailer=server.mailer) as second:
        run_concurrently([partial(job, worker.resources) for worker in (server, second)])


def test_two_workers_send_each_mail_once(isolated_server, tmp_path):
    recipients = sorted(api.generate_email() for _ in range(40))
    with isolated_server.resources.session_factory.begin() as session:
        for recipient in recipients:
            queue_invitation(session, recipient, "Test business")

    run_on_two_workers(isolated_server, tmp_path, deliver_due_mails)

    assert sorted(mail.recipient for mail in isolated_server.mailer.mails) == recipients


def test_two_workers_run_the_stock_check_once_a_day(isolated_server, tmp_path, clock, caplog):
    builders.receive_lot(api.create_business(isolated_server))
    isolated_server.execute_sql("UPDATE raw_lots SET weight_on_hand = 99")

    for _ in range(2):
        run_on_two_workers(isolated_server, tmp_path, jobs.run_nightly_stock_check)
        clock.shift(timedelta(days=1))

    assert caplog.text.count("stock level differs from the ledger") == 2
    assert caplog.messages.count("stock check finished with 1 differences") == 2


def test_every_job_is_scheduled(server):
    scheduled_jobs = jobs.create_scheduler(server.resources).get_jobs()

    assert {job.name: str(job.trigger) for job in scheduled_jobs} == {
        "deliver_due_mails": "interval[0:00:10]",
        "delete_expired_credentials": "interval[0:10:00]",
        "run_nightly_stock_check": "cron[hour='22']",
    }
