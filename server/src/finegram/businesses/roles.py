from finegram.core.schemas import Role

Roles = frozenset[Role]

ALL_ROLES: Roles = frozenset({"owner", "sales", "stock"})
OWNER_ROLES: Roles = frozenset({"owner"})
SALES_ROLES: Roles = frozenset({"owner", "sales"})
STOCK_ROLES: Roles = frozenset({"owner", "stock"})
