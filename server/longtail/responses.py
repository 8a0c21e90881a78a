import gzip

from flask import Response, request

# For `blueprint.doc` on a route that returns `send_from_directory`.
FILE_RESPONSES: dict[int, str] = {
    206: "The bytes that Range names.",
    304: "The file still has the ETag given in If-None-Match.",
    416: "Range lies outside the file.",
}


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
