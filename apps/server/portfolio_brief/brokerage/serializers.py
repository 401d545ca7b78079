from typing import Any

from rest_framework import serializers

from portfolio_brief.brokerage.models import ConnectionStatus
from portfolio_brief.portfolio.imports import PositionPreviewSerializer, SkippedRowSerializer
from portfolio_brief.portfolio.validation import MAX_HOLDING_COUNT


class ConnectionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    institution = serializers.CharField()
    status = serializers.ChoiceField(ConnectionStatus.choices)
    last_synced_at = serializers.DateTimeField()
    skipped_rows = SkippedRowSerializer(many=True, help_text="Left out by the last sync.")


class ConnectionOverviewSerializer(serializers.Serializer[Any]):
    is_available = serializers.BooleanField(help_text="Whether the server has an aggregator.")
    results = ConnectionSerializer(many=True)


class PortalSerializer(serializers.Serializer[Any]):
    connection_id = serializers.UUIDField()
    portal_url = serializers.URLField()
    return_url = serializers.CharField(help_text="The portal ends with a redirect to this URL.")


class PortalResultSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=4096)
    state = serializers.CharField(max_length=128)


class PendingPositionsSerializer(serializers.Serializer[Any]):
    institution = serializers.CharField()
    positions = PositionPreviewSerializer(many=True)
    skipped_rows = SkippedRowSerializer(many=True)


class ConnectionConfirmationSerializer(serializers.Serializer[Any]):
    replaced_holding_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_HOLDING_COUNT,
        default=list,
        help_text="Manual holdings to delete, because the imported positions duplicate them.",
    )
