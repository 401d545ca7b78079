from django.core.cache import caches
from django.utils.connection import ConnectionProxy
from rest_framework.throttling import ScopedRateThrottle


class ScopeThrottle(ScopedRateThrottle):
    """Limits views that set `throttle_scope`. It admits every request while Redis is down."""

    cache = ConnectionProxy(caches, "optional")  # type: ignore[assignment]
