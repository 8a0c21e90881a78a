"""Every error response has the shape `{code, message, fields}`."""

from contextlib import suppress

from apiflask import APIFlask, HTTPError
from apiflask.types import ResponseReturnValueType
from flask import current_app
from flask.typing import ResponseReturnValue
from pydantic import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from longtail.extensions import db
from longtail.localization import get_request_language, load_messages, translate_message
from longtail.schemas import ApiSchema

CODES_BY_STATUS = {
    400: "malformed_request",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    415: "malformed_request",
    422: "validation_failed",
    429: "rate_limited",
}


class ErrorResponse(ApiSchema):
    code: str
    message: str = Field(description="Text for the user, in the language of Accept-Language.")
    fields: dict[str, str] = Field(description="Message for each invalid request field.")


class ApiError(Exception):
    """A refusal whose `code` is also the key of its message; `values` fill the placeholders."""

    def __init__(self, status_code: int, code: str, **values: object) -> None:
        super().__init__(code)
        self.status_code = status_code
        self.code = code
        self.values = values


def handle_api_error(error: ApiError) -> ResponseReturnValue:
    message = translate_message(error.code, get_request_language(), **error.values)
    body = ErrorResponse(code=error.code, message=message, fields={})
    return body.model_dump(), error.status_code


def handle_http_error(error: HTTPError) -> ResponseReturnValueType:
    """Convert framework errors. A field's message has the key `invalid_<fieldName>`."""
    messages = load_messages(get_request_language())
    fallback_code = "server_error" if error.status_code >= 500 else "malformed_request"
    code = CODES_BY_STATUS.get(error.status_code, fallback_code)
    errors_by_location = error.detail if isinstance(error.detail, dict) else {}
    fields = {
        name: messages.get(f"invalid_{name}", messages[code])
        for field_errors in errors_by_location.values()
        for name in field_errors
    }
    message = next(iter(fields.values()), messages[code])
    body = ErrorResponse(code=code, message=message, fields=fields)
    return body.model_dump(), error.status_code, error.headers


def handle_database_error(error: OperationalError | PoolTimeoutError) -> ResponseReturnValue:
    """The connection failed or none was free. The app retries a 503."""
    current_app.logger.error("Database unavailable", exc_info=error)
    return handle_api_error(ApiError(503, "service_unavailable"))


def close_database_session(_error: BaseException | None) -> None:
    """A connection that drops after the last query must not replace the response with a 500."""
    # Without this check, a request that ran no query would create a session only to close it.
    if db.session.registry.has():
        with suppress(OperationalError):
            db.session.close()


def register_error_handlers(app: APIFlask) -> None:
    """Call this after `db.init_app`, because teardown functions run in reverse order."""
    app.teardown_appcontext(close_database_session)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)
    app.register_error_handler(ApiError, handle_api_error)
    app.error_processor(handle_http_error)
    app.config["HTTP_ERROR_SCHEMA"] = ErrorResponse.model_json_schema()
    app.config["VALIDATION_ERROR_SCHEMA"] = ErrorResponse.model_json_schema()
