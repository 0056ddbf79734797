"""Customers and vendors."""

from uuid import UUID

from dev.server.api_client import Payload
from dev.server.demo.plan import FIRST_DAY, Plan, ShopTime

CUSTOMER_NAMES = (
    "Anjali Pillai",
    "Rahul Varma",
    "Priya Krishnan",
    "Thomas Mathew",
    "Fathima Basheer",
    "Deepa Shenoy",
    "Suresh Kumar",
    "Lakshmi Iyer",
    "Neha Kapoor",
    "Joseph Kurian",
    "Divya Raghavan",
    "Imran Sait",
    "Kavitha Reddy",
    "Vikram Shah",
    "Annie George",
    "Harish Pai",
    "Sneha Kulkarni",
    "Nasreen Ali",
    "Gopal Warrier",
    "Ritu Agarwal",
    "Maria D'Souza",
    "Karthik Subramanian",
    "Shalini Das",
    "Manpreet Kaur",
    "Zoya Hassan",
)
CUSTOMER_DETAILS: dict[str, Payload] = {
    "Anjali Pillai": {"note": "Ring size 12. Daughter's wedding is coming up."},
    "Lakshmi Iyer": {"note": "Prefers antique finish. Bangle size 2.6."},
    "Thomas Mathew": {"note": "Call after 6 pm."},
    "Vikram Shah": {"taxId": "32AAAPS0000B1Z2", "note": "Needs the GST number on invoices."},
}
LOCALITIES = ("Panampilly Nagar", "Kadavanthra", "Edappally", "Mattancherry", "Kakkanad")
VENDOR_DETAILS: dict[str, Payload] = {
    "Periyar Bullion": {"address": "Broadway, Kochi", "note": "Rate is fixed on the order day."},
    "Amer Gem House": {"address": "Johari Bazaar, Jaipur", "note": "Ships by insured courier."},
    "Vadakkan Goldworks": {"address": "High Road, Thrissur", "note": "30 days' credit."},
    "Velvet Box Packaging": {"address": "Cross Cut Road, Coimbatore"},
}
CREATION_TIME = ShopTime(FIRST_DAY, 11)


def generate_contact(plan: Plan, contact_id: UUID, name: str) -> Payload:
    mailbox = name.lower().replace("'", "").replace(" ", ".")
    return {
        "id": contact_id,
        "name": name,
        "phone": f"+91 90000 {plan.random.randint(10_000, 99_999)}",
        "email": f"{mailbox}@example.com",
    }


def plan_customers(plan: Plan) -> list[UUID]:
    """Return the ids of all customers but the last, who has no sales and so can be deleted."""
    customer_ids = [plan.generate_id() for _ in CUSTOMER_NAMES]
    for customer_id, name in zip(customer_ids, CUSTOMER_NAMES, strict=True):
        payload = {
            **generate_contact(plan, customer_id, name),
            "address": f"{plan.random.randint(2, 90)} {plan.random.choice(LOCALITIES)}, Kochi",
            **CUSTOMER_DETAILS.get(name, {}),
        }
        plan.add_step(CREATION_TIME, "sales", "create_customer", payload)
    return customer_ids[:-1]


def plan_vendors(plan: Plan) -> list[UUID]:
    """Return the ids in the order of VENDOR_DETAILS."""
    vendor_ids = [plan.generate_id() for _ in VENDOR_DETAILS]
    for vendor_id, (name, details) in zip(vendor_ids, VENDOR_DETAILS.items(), strict=True):
        payload = {**generate_contact(plan, vendor_id, name), **details}
        plan.add_step(CREATION_TIME, "stock", "create_vendor", payload)
    return vendor_ids
