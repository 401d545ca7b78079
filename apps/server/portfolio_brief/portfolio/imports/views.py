from http import HTTPStatus
from typing import Any

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portfolio_brief.accounts.authentication import get_request_user
from portfolio_brief.core.idempotency import idempotent
from portfolio_brief.markets.services import ensure_market_data
from portfolio_brief.portfolio.imports.csv_export import write_positions_csv
from portfolio_brief.portfolio.imports.csv_import import preview_csv, resolve_confirmed_positions
from portfolio_brief.portfolio.imports.serializers import (
    ImportConfirmationSerializer,
    ImportFileSerializer,
    ImportPreviewSerializer,
)
from portfolio_brief.portfolio.positions import Position
from portfolio_brief.portfolio.selectors import get_positions
from portfolio_brief.portfolio.services import save_manual_positions

CSV_MEDIA_TYPE = "text/csv"


@extend_schema(tags=["portfolio"])
class ImportPreviewView(APIView):
    parser_classes = [MultiPartParser]
    throttle_scope = "import"

    @extend_schema(
        operation_id="previewHoldingsImport",
        request=ImportFileSerializer,
        responses=ImportPreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        """Read the positions in a CSV file. No holding is saved."""
        serializer = ImportFileSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        content = serializer.validated_data["file"].read()
        preview = preview_csv(get_request_user(request).id, content)
        return Response(ImportPreviewSerializer(preview).data)


@extend_schema(tags=["portfolio"])
class ImportConfirmView(APIView):
    throttle_scope = "import"

    @extend_schema(
        operation_id="importHoldings",
        request=ImportConfirmationSerializer,
        responses={HTTPStatus.NO_CONTENT.value: None},
    )
    def post(self, request: Request) -> Response:
        """Save previewed positions as manual holdings: all of them, or none."""
        serializer = ImportConfirmationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        options = serializer.validated_data
        positions = resolve_confirmed_positions(options.pop("positions"))
        ensure_market_data([position.instrument for position in positions])
        return self._save(request, positions, options)

    # Separate from `post`, so that the gateway calls precede the transaction.
    @idempotent
    def _save(
        self, request: Request, positions: list[Position], options: dict[str, Any]
    ) -> Response:
        save_manual_positions(get_request_user(request).id, positions, **options)
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema(tags=["portfolio"])
class ExportView(APIView):
    @extend_schema(
        operation_id="exportHoldings",
        responses={(HTTPStatus.OK.value, CSV_MEDIA_TYPE): OpenApiTypes.STR},
    )
    def get(self, request: Request) -> HttpResponse:
        text = write_positions_csv(get_positions(get_request_user(request).id))
        return HttpResponse(
            text.encode("utf-8-sig"),
            content_type=f"{CSV_MEDIA_TYPE}; charset=utf-8",
            headers={"Content-Disposition": content_disposition_header(True, "holdings.csv")},
        )
