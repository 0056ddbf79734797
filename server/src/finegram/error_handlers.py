"""The one place where errors become HTTP responses, all shaped as `ErrorResponse`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from finegram.core.errors import DomainError, InvalidInputError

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

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.InterfaceError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("transient database failure: %s", error)
        message = "The server is busy. Please try again in a moment."
        return build_error_response(
            DomainError("unavailable", message, HTTPStatus.SERVICE_UNAVAILABLE)
        )
