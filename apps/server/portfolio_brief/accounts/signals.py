from django.dispatch import Signal

# Sent with `user`, inside the deleting transaction and before any row is deleted. Receivers
# schedule the cleanup of whatever the user has outside PostgreSQL.
account_deleting = Signal()

# Sent with `user` and `changed_fields`, a set of field names, inside the updating transaction.
profile_changed = Signal()
