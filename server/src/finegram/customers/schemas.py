from finegram.core.schemas import ContactRow


class Customer(ContactRow):
    sale_count: int
