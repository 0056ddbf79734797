from datetime import UTC, datetime

import pytest
from hypothesis import HealthCheck, settings

pytest.register_assert_rewrite("tests.support")

from tests.support import api, databases, servers  # noqa: E402  (after assert rewriting is set up)

START_TIME = datetime(2030, 3, 15, 6, 0, tzinfo=UTC)

settings.register_profile(
    "quick",
    derandomize=True,
    deadline=None,
    max_examples=8,
    suppress_health_check=list(HealthCheck),
)
settings.register_profile("thorough", settings.get_profile("quick"), max_examples=150)
settings.load_profile("quick")


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Every test starts at 11:30 in the business's time zone, so none runs across midnight."""
    time_machine.move_to(START_TIME, tick=True)
    return time_machine


@pytest.fixture(scope="session")
def template_url():
    with databases.create_database() as url:
        databases.migrate_database(url)
        yield url


@pytest.fixture
def database_url(template_url):
    """A database for one test, for features that are not scoped to a business."""
    with databases.create_database(template_url) as url:
        yield url


@pytest.fixture(scope="session")
def server(template_url, tmp_path_factory):
    with (
        databases.create_database(template_url) as url,
        servers.create_server(url, tmp_path_factory.mktemp("photos")) as shared_server,
    ):
        yield shared_server


@pytest.fixture
def isolated_server(database_url, tmp_path):
    with servers.create_server(database_url, tmp_path) as own_server:
        yield own_server


@pytest.fixture
def owner(server):
    """The owner of a new business that has today's rates."""
    return api.create_trading_business(server)


@pytest.fixture
def predictable_codes(monkeypatch):
    """The first sign-in code is 111111 and the second is 222222."""
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(codes))
