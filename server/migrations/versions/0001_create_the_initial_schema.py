"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "journals",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("identity_hash", sa.String(), nullable=False),
        sa.Column("epoch", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("change_counter", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_journals")),
        sa.UniqueConstraint("identity_hash", name=op.f("uq_journals_identity_hash")),
    )
    op.create_table(
        "sign_ins",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.Column("redirect_uri", sa.String(), nullable=False),
        sa.Column("state", sa.String(), nullable=True),
        sa.Column("nonce", sa.String(), nullable=False),
        sa.Column("code_verifier", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=True),
        sa.Column("identity_hash", sa.String(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_ins")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_sign_ins_code_hash")),
        sa.UniqueConstraint("state", name=op.f("uq_sign_ins_state")),
    )
    op.create_index(op.f("ix_sign_ins_token_hash"), "sign_ins", ["token_hash"], unique=False)
    op.create_table(
        "installs",
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.Column("journal_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["journal_id"], ["journals.id"], name=op.f("fk_installs_journal_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_installs")),
    )
    op.create_index(op.f("ix_installs_journal_id"), "installs", ["journal_id"], unique=False)
    op.create_table(
        "sync_records",
        sa.Column("journal_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity", sa.String(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("journal_id", "id", "entity", name=op.f("pk_sync_records")),
    )
    op.create_index(
        op.f("ix_sync_records_journal_id_change_number"),
        "sync_records",
        ["journal_id", "change_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sync_records_journal_id_photo_id"),
        "sync_records",
        ["journal_id", "photo_id"],
        unique=False,
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_sync_records_journal_id_photo_id"),
        table_name="sync_records",
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_sync_records_journal_id_change_number"), table_name="sync_records")
    op.drop_table("sync_records")
    op.drop_index(op.f("ix_installs_journal_id"), table_name="installs")
    op.drop_table("installs")
    op.drop_index(op.f("ix_sign_ins_token_hash"), table_name="sign_ins")
    op.drop_table("sign_ins")
    op.drop_table("journals")
