from datetime import datetime

from sqlalchemy.orm import Mapped

from finegram.core.models import TenantModel


class Photo(TenantModel):
    __tablename__ = "photos"

    remote_key: Mapped[str]
    created_at: Mapped[datetime]
