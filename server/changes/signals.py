from django.dispatch import Signal

# Sent with `org_id` after a transaction that called `record_changes` has committed.
changes_committed = Signal()
