from typing import Any

from rest_framework import serializers

from portfolio_brief.ask.models import MAX_QUESTION_LENGTH, MessageRole
from portfolio_brief.generation.serializers import FigureSerializer, SourceSerializer


class QuestionSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_QUESTION_LENGTH)


class AskMessageSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    role = serializers.ChoiceField(MessageRole.choices)
    text = serializers.CharField(source="body", help_text="Plain text when the role is user.")
    figures = FigureSerializer(many=True)
    sources = SourceSerializer(many=True)
    created_at = serializers.DateTimeField()


class AskQuotaSerializer(serializers.Serializer[Any]):
    limit = serializers.IntegerField()
    remaining = serializers.IntegerField()
    reset_at = serializers.DateTimeField()


class AnswerSerializer(AskMessageSerializer):
    """The answer, with the stored question and the quota that remains after it."""

    question = AskMessageSerializer()
    quota = AskQuotaSerializer()
