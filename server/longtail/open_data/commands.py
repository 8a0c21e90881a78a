import click
from flask.cli import AppGroup

from longtail.catalog.transaction import publish_on_success
from longtail.config import get_settings
from longtail.photos.service import import_photo_files
from longtail.regions.service import list_live_regions

open_data_commands = AppGroup("open-data", help="Manage third-party open data.")


@open_data_commands.command("import")
def import_open_data() -> None:
    """Load OPEN_DATA_DIRECTORY in one transaction and publish the catalogs."""
    directory = get_settings().open_data_directory
    if directory is None or not directory.is_dir():
        raise click.ClickException(f"OPEN_DATA_DIRECTORY must be a directory, got {directory}")
    with publish_on_success():
        for region in list_live_regions():
            photo_count = import_photo_files(region, directory / region.id / "photos")
            click.echo(f"{region.id}: {photo_count} photos")
