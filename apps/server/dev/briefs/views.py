from typing import Any

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.briefs.slots import write_due_briefs
from portfolio_brief.accounts.authentication import get_request_user
from portfolio_brief.briefs.serializers import BriefSerializer


class SlotTimeSerializer(serializers.Serializer[Any]):
    at = serializers.DateTimeField()


class SlotsView(APIView):
    def post(self, request: Request) -> Response:
        """Write the caller's briefs that are due at `at`, as the scheduler would have then."""
        serializer = SlotTimeSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        briefs = write_due_briefs(get_request_user(request), serializer.validated_data["at"])
        return Response({"results": [BriefSerializer(brief).data for brief in briefs]})
