"""Builders of content records, and a content directory to import them from."""

from ruamel.yaml import YAML

from longtail.catalog.cache import snapshots_by_key

SOURCE = {"source_url": "https://example.com/source", "source_date": "2026-10-15"}


def build_region(**overrides):
    return {
        "id": "phuket",
        "name": "Phuket",
        "name_th": "ภูเก็ต",
        "status": "live",
        "tagline": {"en": "The whole island"},
        "scene": "beach",
        "time_zone": "Asia/Bangkok",
        "lat": 7.88,
        "lng": 98.39,
    } | overrides


def build_area(**overrides):
    return {
        "id": "kata",
        "name": "Kata",
        "name_th": "กะตะ",
        "tagline": {"en": "Surf, families"},
        "scene": "beach",
        "lat": 7.82,
        "lng": 98.3,
        "boundary": [[[98.28, 7.8], [98.32, 7.8], [98.32, 7.83], [98.28, 7.83]]],
    } | overrides


def build_place(**overrides):
    return {
        "id": "kata-beach",
        "name": "Kata Beach",
        "category": "beach",
        "priority": 3,
        "description": {"en": "A crescent of sand.", "th": "หาดทรายโค้ง"},
        "lat": 7.8205,
        "lng": 98.2975,
        "visit_minutes": 120,
        "best_times": ["morning"],
    } | overrides


class ContentDirectory:
    def __init__(self, app, path):
        self.app = app
        self.path = path
        self.write_records("regions.yaml", [build_region()])
        self.write_records("phuket/areas.yaml", [build_area()])

    def write_file(self, relative_path, data):
        path = self.path / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(data)

    def write_records(self, relative_path, records):
        self.write_file(relative_path, b"")
        YAML(typ="safe").dump(records, self.path / relative_path)

    def run_command(self, *arguments):
        result = self.app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)
        snapshots_by_key.clear()
        return result

    def run_import(self):
        return self.run_command("content", "import")

    def import_places(self, *places):
        self.write_records("phuket/places/kata.yaml", list(places))
        return self.run_import()

    def get_catalog(self, language="en"):
        return (
            self.app.test_client().get(f"/api/v1/regions/phuket/catalog?language={language}").json
        )
