"""Gap-free numbers: a series advances in the transaction that stores the numbered row."""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

ADVANCE_SERIES = text("""
    INSERT INTO number_series (business_id, prefix, last_number) VALUES (:business_id, :prefix, 1)
    ON CONFLICT (business_id, prefix) DO UPDATE SET last_number = number_series.last_number + 1
    RETURNING last_number
""")


def allocate_number(session: Session, business_id: UUID, prefix: str, width: int = 6) -> str:
    parameters = {"business_id": business_id, "prefix": prefix}
    number: int = session.connection().execute(ADVANCE_SERIES, parameters).scalar_one()
    return f"{prefix}{number:0{width}d}"
