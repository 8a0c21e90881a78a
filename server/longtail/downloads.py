"""HTTP downloads with limits on size and duration."""

import time

import httpx

USER_AGENT = "Longtail/1 (travel guide server)"


class DownloadError(Exception):
    """The request failed, or its response exceeded a limit."""


def download_bytes(url: str, *, max_byte_count: int, timeout_s: float) -> bytes:
    """Return the decoded body of `url`. `timeout_s` also bounds a body that arrives slowly."""
    deadline = time.monotonic() + timeout_s
    body = bytearray()
    try:
        with httpx.stream(
            "GET", url, headers={"User-Agent": USER_AGENT}, timeout=timeout_s, follow_redirects=True
        ) as response:
            if not response.is_success:
                raise DownloadError(f"HTTP status {response.status_code}")
            for chunk in response.iter_bytes():
                body += chunk
                if len(body) > max_byte_count:
                    raise DownloadError(f"body exceeds {max_byte_count} bytes")
                if time.monotonic() > deadline:
                    raise DownloadError(f"body incomplete after {timeout_s} s")
    except httpx.HTTPError as error:
        raise DownloadError(f"{type(error).__name__}: {error}") from error
    return bytes(body)
