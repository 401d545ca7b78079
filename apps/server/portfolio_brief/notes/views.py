from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portfolio_brief.accounts.authentication import get_request_user
from portfolio_brief.notes.serializers import HoldingNoteSerializer
from portfolio_brief.notes.services import get_or_create_note
from portfolio_brief.portfolio.selectors import get_holding


class HoldingNoteView(APIView):
    @extend_schema(operation_id="getHoldingNote", tags=["notes"], responses=HoldingNoteSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """What moved the holding, in the profile's language. 404 for cash or without a price."""
        user = get_request_user(request)
        note = get_or_create_note(get_holding(user.pk, id).instrument, user.language)
        return Response(HoldingNoteSerializer(note, context={"holding_id": id}).data)
