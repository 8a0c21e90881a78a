"""Client of a self-hosted LibreTranslate server."""

from functools import cache

import httpx
from pydantic import ValidationError

from longtail.downloads import USER_AGENT
from longtail.localization import Language
from longtail.schemas import ApiSchema, MultilineText

# Leaves time for the dictionary within the app's translation timeout of 8 s.
TIMEOUT_S = 6.0


class MachineTranslationError(Exception):
    """The server gave no translation. The message never holds the user's text."""


class TranslateResponse(ApiSchema):
    translated_text: MultilineText


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client(headers={"User-Agent": USER_AGENT})


def request_translation(
    text: str, source: Language, target: Language, *, base_url: str, api_key: str
) -> str:
    body = {"q": text, "source": source, "target": target, "format": "text"}
    if api_key:
        body["api_key"] = api_key
    url = f"{base_url.rstrip('/')}/translate"
    try:
        response = get_http_client().post(url, json=body, timeout=TIMEOUT_S)
    except httpx.HTTPError as error:
        raise MachineTranslationError(f"{type(error).__name__}: {error}") from error
    if not response.is_success:
        raise MachineTranslationError(f"HTTP status {response.status_code}")
    try:
        return TranslateResponse.model_validate_json(response.content).translated_text
    except ValidationError:
        raise MachineTranslationError("the response has no translatedText") from None
