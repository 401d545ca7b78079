from rest_framework import serializers

from portfolio_brief.generation.serializers import FigureSerializer, SourceSerializer
from portfolio_brief.notes.models import Note


class HoldingNoteSerializer(serializers.Serializer[Note]):
    id = serializers.UUIDField()
    holding_id = serializers.SerializerMethodField()
    body = serializers.CharField()
    figures = FigureSerializer(many=True)
    headlines = SourceSerializer(many=True, source="sources")
    as_of = serializers.DateField(source="trading_date")
    quoted_at = serializers.DateTimeField(help_text="The time of the price that it describes.")

    def get_holding_id(self, note: Note) -> str:
        return str(self.context["holding_id"])
