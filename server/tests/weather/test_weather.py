def test_dive_report_is_in_the_request_language(client, content):
    content.run_import()
    options = ["--summary=Clear", "--summary-th=น้ำใส", "--visibility=20", "--credit=Editors"]
    content.run_command("weather", "publish-dive-report", "--region=phuket", *options)

    response = client.get("/api/v1/areas/kata/weather", headers={"Accept-Language": "th"})

    report = response.json["diveReport"]
    assert (report["summary"], report["visibilityM"]) == ("น้ำใส", 20)


def test_unknown_area_has_no_weather(client):
    assert client.get("/api/v1/areas/atlantis/weather").status_code == 404
