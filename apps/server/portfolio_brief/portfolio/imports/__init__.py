"""The preview that precedes an import, shared by CSV files and brokerage connections."""

from portfolio_brief.portfolio.imports.preview import PositionPreview, preview_positions
from portfolio_brief.portfolio.imports.serializers import (
    PositionPreviewSerializer,
    SkippedRowSerializer,
)
from portfolio_brief.portfolio.imports.skipped_rows import SkippedRow, SkipReason

__all__ = [
    "PositionPreview",
    "PositionPreviewSerializer",
    "SkipReason",
    "SkippedRow",
    "SkippedRowSerializer",
    "preview_positions",
]
