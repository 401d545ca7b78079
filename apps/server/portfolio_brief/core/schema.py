from typing import Any

from drf_spectacular.openapi import AutoSchema

from portfolio_brief.core.errors import PROBLEM_CONTENT_TYPE
from portfolio_brief.core.serializers import ProblemSerializer


class ProblemAutoSchema(AutoSchema):
    """Documents the problem response, which drf-spectacular does not generate, on every route."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            problem = self.resolve_serializer(ProblemSerializer(), "response")
            operation["responses"]["default"] = {
                "description": "An RFC 9457 problem.",
                "content": {PROBLEM_CONTENT_TYPE: {"schema": problem.ref}},
            }
        return operation
