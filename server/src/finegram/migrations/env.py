from alembic import context

import finegram.app  # noqa: F401  (importing the application registers every model)
from finegram.core.database import create_database_engine
from finegram.core.models import Base
from finegram.settings import DatabaseSettings

engine = create_database_engine(context.config.attributes.get("settings") or DatabaseSettings())
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
