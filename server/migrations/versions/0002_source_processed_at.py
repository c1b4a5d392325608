"""Record when the processing of each source ended."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"
branch_labels = None


def upgrade() -> None:
    op.add_column("sources", sa.Column("processed_at", sa.DateTime(timezone=True), nullable=True))
    # Briefs have counted these sources from `received_at`, so no news is reported twice.
    op.execute("UPDATE sources SET processed_at = received_at WHERE status <> 'processing'")
    op.create_index("ix_sources_family_processed", "sources", ["family_id", "processed_at"])


def downgrade() -> None:
    op.drop_index("ix_sources_family_processed", table_name="sources")
    op.drop_column("sources", "processed_at")
