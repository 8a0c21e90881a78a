import click
from flask.cli import AppGroup

from longtail.catalog.transaction import publish_on_success
from longtail.config import get_settings
from longtail.content.service import import_content
from longtail.packs.tasks import queue_map_builds
from longtail.photos.originals import fetch_missing_originals
from longtail.regions.service import list_live_regions

content_commands = AppGroup("content", help="Manage curated content.")


@content_commands.command("import")
def import_curated_content() -> None:
    """Load CONTENT_DIRECTORY in one transaction and publish the catalogs."""
    with publish_on_success():
        counts_by_directory = import_content(get_settings().content_directory)
    queue_map_builds()
    for directory, counts in counts_by_directory.items():
        click.echo(f"{directory}: {', '.join(f'{count} {kind}' for kind, count in counts.items())}")


@content_commands.command("fetch-photos")
def fetch_photos() -> None:
    """Download the credited photos that have no stored image, and publish the catalogs."""
    failures = []
    with publish_on_success():
        for region in list_live_regions():
            result = fetch_missing_originals(region)
            click.echo(f"{region.id}: {result.fetched_count} photos fetched")
            failures += result.failures
    if failures:
        raise click.ClickException("\n".join(["Run again to retry these downloads:", *failures]))
