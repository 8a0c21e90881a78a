from pathlib import Path

import click
from flask.cli import AppGroup

from longtail.content_files import ContentError
from longtail.extensions import db
from longtail.reviews.external import import_external_reviews

review_commands = AppGroup("reviews", help="Manage the cache of outside reviews.")


@review_commands.command("import-external")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--source", required=True, help="The source's name, which the app shows.")
def import_external(path: Path, source: str) -> None:
    """Replace the source's cached reviews with those in the YAML file PATH."""
    try:
        review_count = import_external_reviews(source.strip(), path)
    except ContentError as error:
        db.session.rollback()
        raise click.ClickException(str(error)) from error
    db.session.commit()
    click.echo(f"{source}: {review_count} reviews")
