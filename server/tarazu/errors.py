import logging
from traceback import format_tb

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, OperationalError

from tarazu.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """`code` is the stable value that the app translates; `message` is for developers."""

    status_code = 400
    default_code = "bad_request"

    def __init__(self, message: str, code: str | None = None) -> None:
        super().__init__(message)
        self.code = code or self.default_code
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class RequestTooLargeError(ApiError):
    status_code = 413
    default_code = "too_large"


class InvalidRequestError(ApiError):
    status_code = 422
    default_code = "invalid_request"


class RateLimitError(ApiError):
    status_code = 429
    default_code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded; retry after {retry_after_seconds} s")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InternalError(ApiError):
    status_code = 500
    default_code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = "unavailable"


def _build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error))
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return _build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's default handler echoes the input, which can be large or not encodable.
        first_error = error.errors()[0]
        message = f"{first_error['loc']!a}: {first_error['type']}"
        return _build_error_response(InvalidRequestError(message))

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_request: Request, error: DBAPIError) -> JSONResponse:
        _log_database_error(error)
        if isinstance(error, OperationalError):
            return _build_error_response(ServiceUnavailableError("The database is unavailable"))
        return _build_error_response(InternalError("A database statement failed"))


def _log_database_error(error: DBAPIError) -> None:
    if isinstance(error, OperationalError) and error.statement is None:
        logger.error("Database connection error: %s", error.orig)
    else:
        # The message of a failed statement can quote a row, so only its class is logged.
        stack = "".join(format_tb(error.__traceback__))
        logger.error("Database error %s\n%s", type(error.orig).__name__, stack)
