from typing import Any

from rest_framework import serializers

from portfolio_brief.briefs.audio.storage import build_audio_url
from portfolio_brief.briefs.models import AudioStatus, Brief, BriefStatus
from portfolio_brief.core.choices import BriefType, Currency, Language
from portfolio_brief.generation.serializers import FigureSerializer, SourceSerializer
from portfolio_brief.portfolio.serializers import HistoryPointSerializer, PortfolioSerializer


class ContributionSerializer(serializers.Serializer[Any]):
    """One bar. A brief's bars add up to the change in its total."""

    label = serializers.CharField()  # type: ignore[assignment]
    amount = serializers.CharField(help_text="A signed decimal.")
    currency = serializers.ChoiceField(Currency.choices)


class ParagraphTimingSerializer(serializers.Serializer[Any]):
    """When one blank-line-separated block of `body` is spoken, in seconds."""

    start = serializers.FloatField()
    end = serializers.FloatField()


class BriefSerializer(serializers.Serializer[Brief]):
    """`headline` and `body` are empty until `status` is `ready`."""

    id = serializers.UUIDField()
    user_id = serializers.UUIDField(allow_null=True, help_text="Null for a sample brief.")
    type = serializers.ChoiceField(BriefType.choices)
    status = serializers.ChoiceField(BriefStatus.choices)
    language = serializers.ChoiceField(Language.choices)
    slot_date = serializers.DateField()
    scheduled_at = serializers.DateTimeField()
    data_as_of = serializers.DateField()
    headline = serializers.CharField()
    body = serializers.CharField()
    figures = FigureSerializer(many=True)
    sources = SourceSerializer(many=True)
    contributions = ContributionSerializer(many=True)
    contributions_start_date = serializers.DateField(
        allow_null=True, help_text="Set when the bars cover more than one date."
    )
    contributions_date = serializers.DateField(allow_null=True)
    audio_status = serializers.ChoiceField(AudioStatus.choices)
    audio_url = serializers.SerializerMethodField()
    audio_duration = serializers.FloatField(allow_null=True, help_text="In seconds.")
    paragraph_timings = ParagraphTimingSerializer(many=True)
    generated_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()

    def get_audio_url(self, brief: Brief) -> str | None:
        """An absolute, signed URL that needs no token and is valid for a day."""
        return build_audio_url(brief) if brief.audio_key else None


class BriefFilterSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(BriefType.choices, required=False)
    slot_date = serializers.DateField(required=False)


class SlotSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(BriefType.choices)
    slot_date = serializers.DateField()
    scheduled_at = serializers.DateTimeField()
    notify_at = serializers.DateTimeField(help_text="When the brief is expected to be ready.")


class BriefScheduleSerializer(serializers.Serializer[Any]):
    results = SlotSerializer(many=True)


class SampleQuerySerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH)


class SampleSerializer(serializers.Serializer[Any]):
    portfolio = PortfolioSerializer()
    history = HistoryPointSerializer(many=True)
    brief = BriefSerializer(allow_null=True)
