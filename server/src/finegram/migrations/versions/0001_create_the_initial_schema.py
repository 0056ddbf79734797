"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

APPEND_ONLY_TABLES = (
    "metal_rates",
    "mutation_records",
    "payments",
    "receipts",
    "sale_lines",
    "stock_movements",
    "vendor_payments",
)


def upgrade() -> None:
    op.create_table(
        "branches",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "reorder_levels",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_branches")),
        sa.UniqueConstraint("business_id", "code", name=op.f("uq_branches_business_id_code")),
    )
    op.create_table(
        "businesses",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(), nullable=False),
        sa.Column("tax_base", sa.Text(), nullable=False),
        sa.Column("rounding_step", sa.Numeric(), nullable=True),
        sa.Column("making_mode", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = business_id", name=op.f("ck_businesses_own_tenant")),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_businesses")),
    )
    op.create_table(
        "customers",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sale_count", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_customers")),
    )
    op.create_table(
        "job_runs",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("run_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("name", "run_date", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "members",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_members")),
    )
    op.create_index(
        op.f("ix_members_business_id_email"),
        "members",
        ["business_id", "email"],
        unique=True,
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.create_index(
        op.f("ix_members_email"),
        "members",
        ["email"],
        unique=False,
        postgresql_where=sa.text("status = 'invited'"),
    )
    op.create_table(
        "number_series",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("business_id", "prefix", name=op.f("pk_number_series")),
    )
    op.create_table(
        "photos",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("remote_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_photos")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("client_ip", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_client_ip_created_at"),
        "sign_in_codes",
        ["client_ip", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_created_at"),
        "sign_in_codes",
        ["email", "created_at"],
        unique=False,
    )
    op.create_table(
        "sync_documents",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "document", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("business_id", "id", "collection", name=op.f("pk_sync_documents")),
    )
    op.create_index(
        op.f("ix_sync_documents_business_id_version"),
        "sync_documents",
        ["business_id", "version"],
        unique=True,
    )
    op.create_table(
        "sync_states",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_sync_states")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "vendors",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purchase_order_count", sa.Integer(), nullable=False),
        sa.Column("on_time_delivery_pct", sa.Integer(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_vendors")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "count_sessions",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("scanned_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("missing_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("extras", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expected_count", sa.Integer(), nullable=False),
        sa.Column("expected_wt", sa.Numeric(), nullable=False),
        sa.Column("missing_wt", sa.Numeric(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_count_sessions_business_id_branch_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_count_sessions")),
    )
    op.create_table(
        "items",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("to_branch_id", sa.Uuid(), nullable=True),
        sa.Column("sku_key", sa.Text(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("barcode_key", sa.Text(), nullable=True),
        sa.Column("stones", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cost", sa.Numeric(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("holder_number", sa.Text(), nullable=True),
        sa.Column("acquired_on", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("metal", sa.Text(), nullable=False),
        sa.Column("purity", sa.Integer(), nullable=False),
        sa.Column("gross_wt", sa.Numeric(), nullable=False),
        sa.Column("stone_wt", sa.Numeric(), nullable=False),
        sa.Column("making_mode", sa.Text(), nullable=False),
        sa.Column("making_value", sa.Numeric(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "gross_wt > 0 AND stone_wt BETWEEN 0 AND gross_wt", name=op.f("ck_items_weights")
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_items_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "to_branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_items_business_id_to_branch_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_items")),
    )
    op.create_index(
        op.f("ix_items_business_id_barcode_key"),
        "items",
        ["business_id", "barcode_key"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_items_business_id_created_at_id"),
        "items",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_items_business_id_holder_id"),
        "items",
        ["business_id", "holder_id"],
        unique=False,
        postgresql_where=sa.text("holder_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_items_business_id_sku_key"),
        "items",
        ["business_id", "sku_key"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "metal_rates",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("metal", sa.Text(), nullable=False),
        sa.Column("purity", sa.Integer(), nullable=False),
        sa.Column("rate_per_gram", sa.Numeric(), nullable=False),
        sa.Column("effective_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("set_by", sa.Uuid(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("rate_per_gram > 0", name=op.f("ck_metal_rates_positive_rate")),
        sa.ForeignKeyConstraint(
            ["business_id", "set_by"],
            ["members.business_id", "members.id"],
            name=op.f("fk_metal_rates_business_id_set_by"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_metal_rates")),
    )
    op.create_index(
        op.f("ix_metal_rates_business_id_date"),
        "metal_rates",
        ["business_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_metal_rates_business_id_effective_at_id"),
        "metal_rates",
        ["business_id", "effective_at", "id"],
        unique=False,
    )
    op.create_table(
        "mutation_records",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_json", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "member_id"],
            ["members.business_id", "members.id"],
            name=op.f("fk_mutation_records_business_id_member_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_mutation_records")),
    )
    op.create_table(
        "pending_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("sign_in_code_id", sa.Uuid(), nullable=True),
        sa.Column("business_name", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sign_in_code_id"],
            ["sign_in_codes.id"],
            name=op.f("fk_pending_mails_sign_in_code_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_mails")),
    )
    op.create_index(op.f("ix_pending_mails_due_at"), "pending_mails", ["due_at"], unique=False)
    op.create_table(
        "purchase_orders",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("expected_date", sa.Date(), nullable=False),
        sa.Column("last_receipt_date", sa.Date(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("total", sa.Numeric(), nullable=False),
        sa.Column("received_value", sa.Numeric(), nullable=False),
        sa.Column("paid", sa.Numeric(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("paid <= received_value", name=op.f("ck_purchase_orders_not_overpaid")),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_purchase_orders_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "vendor_id"],
            ["vendors.business_id", "vendors.id"],
            name=op.f("fk_purchase_orders_business_id_vendor_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_purchase_orders")),
        sa.UniqueConstraint(
            "business_id", "number", name=op.f("uq_purchase_orders_business_id_number")
        ),
    )
    op.create_index(
        op.f("ix_purchase_orders_business_id_vendor_id"),
        "purchase_orders",
        ["business_id", "vendor_id"],
        unique=False,
    )
    op.create_table(
        "raw_lots",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("metal", sa.Text(), nullable=True),
        sa.Column("purity", sa.Integer(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("weight_on_hand", sa.Numeric(), nullable=False),
        sa.Column("cost_per_unit", sa.Numeric(), nullable=False),
        sa.Column("reorder_level", sa.Numeric(), nullable=True),
        sa.Column("movement_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("weight_on_hand >= 0", name=op.f("ck_raw_lots_not_overdrawn")),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_raw_lots_business_id_branch_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_raw_lots")),
    )
    op.create_table(
        "sales",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column(
            "seller", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "buyer", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "exchange", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("discount", sa.Numeric(), nullable=False),
        sa.Column("subtotal", sa.Numeric(), nullable=False),
        sa.Column("tax", sa.Numeric(), nullable=False),
        sa.Column("round_off", sa.Numeric(), nullable=False),
        sa.Column("total", sa.Numeric(), nullable=False),
        sa.Column("paid", sa.Numeric(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(), nullable=False),
        sa.Column("tax_base", sa.Text(), nullable=False),
        sa.Column("rounding_step", sa.Numeric(), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("total >= 0 AND paid <= total", name=op.f("ck_sales_not_overpaid")),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_sales_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_sales_business_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "order_id"],
            ["sales.business_id", "sales.id"],
            name=op.f("fk_sales_business_id_order_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_sales")),
        sa.UniqueConstraint("business_id", "number", name=op.f("uq_sales_business_id_number")),
    )
    op.create_index(
        op.f("ix_sales_business_id_created_at_id"),
        "sales",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_business_id_customer_id_created_at"),
        "sales",
        ["business_id", "customer_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "sale_id"],
            ["sales.business_id", "sales.id"],
            name=op.f("fk_payments_business_id_sale_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "business_id",
            "sale_id",
            "sequence",
            name=op.f("uq_payments_business_id_sale_id_sequence"),
        ),
    )
    op.create_table(
        "purchase_lines",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purchase_order_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("metal", sa.Text(), nullable=True),
        sa.Column("purity", sa.Integer(), nullable=True),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("qty_ordered", sa.Numeric(), nullable=False),
        sa.Column("qty_received", sa.Numeric(), nullable=False),
        sa.Column("unit_cost", sa.Numeric(), nullable=False),
        sa.CheckConstraint(
            "qty_received BETWEEN 0 AND qty_ordered",
            name=op.f("ck_purchase_lines_not_over_received"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "purchase_order_id"],
            ["purchase_orders.business_id", "purchase_orders.id"],
            name=op.f("fk_purchase_lines_business_id_purchase_order_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_purchase_lines")),
    )
    op.create_index(
        op.f("ix_purchase_lines_business_id_purchase_order_id"),
        "purchase_lines",
        ["business_id", "purchase_order_id"],
        unique=False,
    )
    op.create_table(
        "receipts",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purchase_order_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "purchase_order_id"],
            ["purchase_orders.business_id", "purchase_orders.id"],
            name=op.f("fk_receipts_business_id_purchase_order_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_receipts")),
        sa.UniqueConstraint(
            "business_id",
            "purchase_order_id",
            "sequence",
            name=op.f("uq_receipts_business_id_purchase_order_id_sequence"),
        ),
    )
    op.create_table(
        "review_cases",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("mutation_json", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id", "sale_id"],
            ["sales.business_id", "sales.id"],
            name=op.f("fk_review_cases_business_id_sale_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_review_cases")),
    )
    op.create_index(
        op.f("ix_review_cases_business_id_sale_id"),
        "review_cases",
        ["business_id", "sale_id"],
        unique=False,
    )
    op.create_table(
        "sale_lines",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("net_wt", sa.Numeric(), nullable=False),
        sa.Column("rate", sa.Numeric(), nullable=False),
        sa.Column("metal_value", sa.Numeric(), nullable=False),
        sa.Column("making", sa.Numeric(), nullable=False),
        sa.Column("stone_value", sa.Numeric(), nullable=False),
        sa.Column("line_total", sa.Numeric(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("metal", sa.Text(), nullable=False),
        sa.Column("purity", sa.Integer(), nullable=False),
        sa.Column("gross_wt", sa.Numeric(), nullable=False),
        sa.Column("stone_wt", sa.Numeric(), nullable=False),
        sa.Column("making_mode", sa.Text(), nullable=False),
        sa.Column("making_value", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "sale_id"],
            ["sales.business_id", "sales.id"],
            name=op.f("fk_sale_lines_business_id_sale_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_sale_lines")),
        sa.UniqueConstraint(
            "business_id",
            "sale_id",
            "sequence",
            name=op.f("uq_sale_lines_business_id_sale_id_sequence"),
        ),
    )
    op.create_table(
        "stock_movements",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("lot_id", sa.Uuid(), nullable=True),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.Column("net_wt", sa.Numeric(), nullable=True),
        sa.Column("balance", sa.Numeric(), nullable=True),
        sa.Column("unit_cost", sa.Numeric(), nullable=True),
        sa.Column("from_branch", sa.Uuid(), nullable=True),
        sa.Column("to_branch", sa.Uuid(), nullable=True),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("ref_number", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(item_id IS NULL) <> (lot_id IS NULL)", name=op.f("ck_stock_movements_one_subject")
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "item_id"],
            ["items.business_id", "items.id"],
            name=op.f("fk_stock_movements_business_id_item_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "lot_id"],
            ["raw_lots.business_id", "raw_lots.id"],
            name=op.f("fk_stock_movements_business_id_lot_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_stock_movements")),
    )
    op.create_index(
        op.f("ix_stock_movements_business_id_item_id_sequence"),
        "stock_movements",
        ["business_id", "item_id", "sequence"],
        unique=True,
    )
    op.create_index(
        op.f("ix_stock_movements_business_id_lot_id_sequence"),
        "stock_movements",
        ["business_id", "lot_id", "sequence"],
        unique=True,
        postgresql_where=sa.text("lot_id IS NOT NULL"),
    )
    op.create_table(
        "vendor_payments",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purchase_order_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "purchase_order_id"],
            ["purchase_orders.business_id", "purchase_orders.id"],
            name=op.f("fk_vendor_payments_business_id_purchase_order_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_vendor_payments")),
        sa.UniqueConstraint(
            "business_id",
            "purchase_order_id",
            "sequence",
            name=op.f("uq_vendor_payments_business_id_purchase_order_id_sequence"),
        ),
    )
    create_append_only_triggers()


def create_append_only_triggers() -> None:
    op.execute("""
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
        END $$
    """)
    for table_name in APPEND_ONLY_TABLES:
        op.execute(
            f"CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON {table_name} "
            "FOR EACH ROW EXECUTE FUNCTION refuse_change()"
        )
