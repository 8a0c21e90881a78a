import click
from flask.cli import AppGroup

from longtail.catalog.transaction import publish_on_success
from longtail.config import get_settings
from longtail.dictionary.service import finish_language_import, start_language_import
from longtail.open_data.service import import_region_data
from longtail.packs.tasks import queue_map_builds
from longtail.planner.tasks import prepare_travel_tables
from longtail.regions.service import list_live_regions

open_data_commands = AppGroup("open-data", help="Manage third-party open data.")


def print_counts(directory_name: str, counts: dict[str, int]) -> None:
    summary = ", ".join(f"{count} {kind}" for kind, count in counts.items())
    click.echo(f"{directory_name}: {summary}")


@open_data_commands.command("import")
def import_open_data() -> None:
    """Load OPEN_DATA_DIRECTORY in one transaction and publish the catalogs."""
    directory = get_settings().open_data_directory
    if directory is None or not directory.is_dir():
        raise click.ClickException(f"OPEN_DATA_DIRECTORY must be a directory, got {directory}")
    content_directory = get_settings().content_directory
    with publish_on_success():
        language_import = start_language_import(directory / "language")
        for region in list_live_regions():
            counts = import_region_data(
                region, directory / region.id, content_directory / region.id
            )
            print_counts(region.id, counts)
        print_counts("language", finish_language_import(language_import))
    prepare_travel_tables.delay()
    queue_map_builds()
