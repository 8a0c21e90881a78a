GPX_IMPORT_LIMIT = 10


def test_forwarded_address_is_ignored_without_a_trusted_proxy(member_client):
    responses = [
        member_client.post("/api/v1/gpx-imports", headers={"X-Forwarded-For": f"203.0.113.{index}"})
        for index in range(GPX_IMPORT_LIMIT + 1)
    ]

    assert responses[-1].status_code == 429
