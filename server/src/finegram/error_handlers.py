"""The one place where errors become HTTP responses, all shaped as `ErrorResponse`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from finegram.core.database import TRANSIENT_ERRORS
from finegram.core.errors import DomainError, InvalidInputError
from finegram.photos.stores import PhotoStoreError

logger = logging.getLogger(__name__)


def build_error_response(error: DomainError) -> JSONResponse:
    return JSONResponse({"code": error.code, "message": error.message}, error.status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_refusal(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(InvalidInputError(error.errors()[0]))

    @app.exception_handler(HTTPException)
    async def handle_protocol_error(_: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        code = "too_large" if status == HTTPStatus.REQUEST_ENTITY_TOO_LARGE else status.name.lower()
        return build_error_response(DomainError(code, error.detail, status))

    async def handle_storage_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("transient storage failure: %s", error)
        message = "The server is busy. Please try again in a moment."
        return build_error_response(
            DomainError("unavailable", message, HTTPStatus.SERVICE_UNAVAILABLE)
        )

    for error_type in (*TRANSIENT_ERRORS, PhotoStoreError):
        app.add_exception_handler(error_type, handle_storage_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        """Starlette raises the error again after this response, so Uvicorn still logs it."""
        message = "Something went wrong on the server. Please try again."
        return build_error_response(
            DomainError("internal_error", message, HTTPStatus.INTERNAL_SERVER_ERROR)
        )
