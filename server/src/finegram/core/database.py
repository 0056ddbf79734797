"""Engine and session factory. Services take a session and never commit."""

from sqlalchemy import Engine, create_engine, exc, make_url
from sqlalchemy.orm import Session, sessionmaker

from finegram.settings import DatabaseSettings

SessionFactory = sessionmaker[Session]

# A lost connection, a lock timeout or an exhausted pool: the same work can succeed later.
TRANSIENT_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        pool_size=10,
        pool_timeout=10,
        hide_parameters=True,
        # psycopg prepares a one-row INSERT once, but parses a long multi-row one on every use.
        # Rows are still sent in one batch, provided that each has its id before the flush.
        use_insertmanyvalues=False,
        connect_args={
            "connect_timeout": 5,
            "options": f"-c lock_timeout={settings.lock_timeout_ms} -c timezone=UTC",
        },
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)
