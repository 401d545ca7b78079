from django.dispatch import Signal

# Sent inside the transaction of a write that changed a user's holdings.
# Arguments: `user_id`, and `source`, the HoldingSource of the write.
holdings_changed = Signal()
