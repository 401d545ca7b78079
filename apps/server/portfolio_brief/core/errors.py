"""Every error response is an RFC 9457 problem with a stable `code`."""

from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.http import Http404, HttpRequest, JsonResponse
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

PROBLEM_CONTENT_TYPE = "application/problem+json"


class ProblemError(exceptions.APIException):
    """A refusal. Subclasses set `status_code`, `default_code` and `default_detail`.

    Keyword arguments become additional members of the problem, such as `limit`.
    """

    status_code = HTTPStatus.BAD_REQUEST.value

    def __init__(self, detail: str | None = None, code: str | None = None, **members: Any) -> None:
        super().__init__(detail, code)
        self.members = members


class ServiceUnavailableError(ProblemError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE.value
    default_code = "service_unavailable"
    default_detail = "A service that this request requires is unavailable. Retry later."


def build_problem(status: int, code: str, detail: str, **members: Any) -> dict[str, Any]:
    title = HTTPStatus(status).phrase
    return {"title": title, "status": status, "code": code, "detail": detail, **members}


def render_problem(status: int, code: str, detail: str, **members: Any) -> JsonResponse:
    problem = build_problem(status, code, detail, **members)
    return JsonResponse(problem, status=status, content_type=PROBLEM_CONTENT_TYPE)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """DRF's exception handler."""
    exception = _convert_to_api_exception(exception)
    response = exception_handler(exception, context)
    if response is None or not isinstance(exception, exceptions.APIException):
        return response

    status = response.status_code
    if isinstance(exception, exceptions.ValidationError):
        errors = dict(_flatten_field_errors(as_serializer_error(exception), path=()))
        detail = f"Invalid fields: {', '.join(errors)}."
        response.data = build_problem(status, "invalid", detail, errors=errors)
    else:
        members = exception.members if isinstance(exception, ProblemError) else {}
        code = str(exception.get_codes())
        response.data = build_problem(status, code, str(exception.detail), **members)
    response.content_type = PROBLEM_CONTENT_TYPE
    return response


def _convert_to_api_exception(exception: Exception) -> Exception:
    if isinstance(exception, Http404):
        return exceptions.NotFound()
    if isinstance(exception, DjangoValidationError):
        return exceptions.ValidationError(as_serializer_error(exception))
    if isinstance(exception, RedisError):
        return ServiceUnavailableError()
    if isinstance(exception, RecursionError):
        return exceptions.ParseError("The request body is nested too deeply.")
    return exception


def _flatten_field_errors(
    detail: Any, path: tuple[str, ...]
) -> Iterator[tuple[str, list[dict[str, str]]]]:
    """Yield each invalid field's dotted path, such as `positions.2.quantity`, with its errors."""
    if isinstance(detail, exceptions.ErrorDetail):
        detail = [detail]
    if detail and isinstance(detail, list) and isinstance(detail[0], exceptions.ErrorDetail):
        yield ".".join(path), [{"code": error.code, "message": str(error)} for error in detail]
        return
    children = detail.items() if isinstance(detail, dict) else enumerate(detail)
    for key, child in children:
        yield from _flatten_field_errors(child, (*path, str(key)))


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_problem(400, "bad_request", "The request is malformed.")


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_problem(404, "not_found", "No route matches the request path.")


def render_server_error(request: HttpRequest) -> JsonResponse:
    return render_problem(500, "server_error", "The server failed to process the request.")
