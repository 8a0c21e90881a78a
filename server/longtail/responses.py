import gzip

from flask import Response, request


def build_snapshot_response(gzipped_body: bytes, etag: str) -> Response:
    """Serve pre-compressed JSON that clients revalidate by `etag`."""
    # The ETag is weak because the gzipped and the plain body share it.
    headers = {"ETag": f'W/"{etag}"', "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if request.if_none_match.contains_weak(etag):
        return Response(status=304, headers=headers)
    if request.accept_encodings["gzip"]:
        headers["Content-Encoding"] = "gzip"
        return Response(gzipped_body, headers=headers, mimetype="application/json")
    return Response(gzip.decompress(gzipped_body), headers=headers, mimetype="application/json")
