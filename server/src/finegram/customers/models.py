from sqlalchemy.orm import Mapped

from finegram.core.models import ContactColumns, SyncedModel
from finegram.customers import schemas


class Customer(SyncedModel, ContactColumns):
    __tablename__ = "customers"
    collection = "customers"
    row_schema = schemas.Customer
    label = "customer"

    sale_count: Mapped[int]
