"""Pushes the demo business through the HTTP API, and checks the result of every mutation."""

from dataclasses import replace
from datetime import datetime
from itertools import groupby
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

import httpx
from dev.server.api_client import ApiClient, Mutation
from dev.server.app import create_dev_app
from dev.server.database import DatabaseSetupError, get_database_name
from dev.server.demo import business
from dev.server.demo.history import plan_history
from dev.server.demo.plan import SUCCESS, Outcome, Plan, Step
from dev.server.mailer import MemoryMailer
from dev.server.serving import serve_in_background
from sqlalchemy import select

from finegram.businesses.models import Member
from finegram.core.database import create_database_engine
from finegram.core.schemas import Role
from finegram.settings import DatabaseSettings
from finegram.sync.models import MutationRecord

REQUEST_TIMEOUT_SECONDS = 60
# The id of the last mutation: the server's record of it marks the seed as complete.
FINAL_MUTATION_ID = UUID("e7b5c0d4-9a16-4c2f-a8d3-42f6b1e9507c")


class UnexpectedResultError(Exception):
    pass


def push_and_verify(
    client: ApiClient, mutations: list[Mutation], expected_outcomes: list[Outcome]
) -> None:
    results = client.push_mutations(mutations)
    for mutation, result, expected in zip(mutations, results, expected_outcomes, strict=True):
        if (result.status, result.code) != expected:
            raise UnexpectedResultError(
                f"{mutation.type} at {mutation.occurred_at} returned status={result.status} "
                f"code={result.code} ({result.message}); expected status={expected.status} "
                f"code={expected.code}; payload={mutation.payload}"
            )


def build_mutation(client: ApiClient, plan: Plan, step: Step) -> Mutation:
    payload = step.payload
    if callable(payload):
        payload = payload([item for page in client.pull_pages() for item in page.changes.items])
    return Mutation(step.type, payload, plan.get_timestamp(step.at), step.id)


def push_plan(clients: dict[Role, ApiClient], plan: Plan) -> None:
    steps = plan.sort_steps()
    steps[-1] = replace(steps[-1], id=FINAL_MUTATION_ID)
    # A payload that is built from pulled rows starts a batch, so that it sees every earlier step.
    for (role, _), group in groupby(steps, lambda step: (step.role, callable(step.payload))):
        batch = list(group)
        mutations = [build_mutation(clients[role], plan, step) for step in batch]
        push_and_verify(clients[role], mutations, [step.expected_outcome for step in batch])


def seed_demo_business(http_client: httpx.Client) -> None:
    """`http_client` is bound to a development server on which no test login has a business."""
    clients = {role: ApiClient(http_client) for role in business.LOGINS}
    owner = clients["owner"]
    owner.sign_in(business.LOGINS["owner"].email)
    membership = owner.create_business(business.BUSINESS_SETUP)
    [main_branch] = next(owner.pull_pages()).changes.branches
    setup_mutations = business.build_setup_mutations(membership.member_id)
    push_and_verify(owner, setup_mutations, [SUCCESS] * len(setup_mutations))
    for role in business.MEMBER_IDS:
        clients[role].sign_in(business.LOGINS[role].email)

    now = datetime.now(ZoneInfo(business.TIME_ZONE))
    plan = Plan(now, main_branch.id, business.SECOND_BRANCH_ID)
    plan_history(plan)
    push_plan(clients, plan)


def check_seed_required(database_url: str) -> bool:
    """Raises `DatabaseSetupError` when the database can be neither seeded nor used as seeded."""
    emails = [login.email for login in business.LOGINS.values()]
    statement = select(
        select(MutationRecord).where(MutationRecord.id == FINAL_MUTATION_ID).exists(),
        select(Member).where(Member.email.in_(emails), Member.status != "removed").exists(),
    )
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    with engine.connect() as connection:
        is_seeded, has_test_login = connection.execute(statement).one()
    engine.dispose()
    if has_test_login and not is_seeded:
        name = get_database_name(database_url)
        raise DatabaseSetupError(
            f"Database {name} has a test login but no complete demo shop. "
            f"Run `dropdb {name}` to seed it again, or pass --no-demo to keep it."
        )
    return not is_seeded


def ensure_demo_business(database_url: str, data_directory: Path) -> None:
    """Seed through a private server, so that no other client sees a partial history."""
    if not check_seed_required(database_url):
        return
    print("Seeding the demo shop...", flush=True)
    app = create_dev_app(database_url, data_directory, MemoryMailer())
    with (
        serve_in_background(app) as base_url,
        httpx.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        seed_demo_business(client)
