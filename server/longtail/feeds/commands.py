import click
from flask.cli import AppGroup
from pydantic import HttpUrl, ValidationError

from longtail.extensions import db
from longtail.feeds import service
from longtail.feeds.models import Feed, FeedKind
from longtail.regions.models import Area, Region

feed_commands = AppGroup("feeds", help="Manage the addresses of weather and rates feeds.")

kind_argument = click.argument("kind", type=click.Choice([kind.value for kind in FeedKind]))
region_option = click.option("--region", "region_id", required=True)
area_option = click.option("--area", "area_id", help="Omit for the region's default feed.")
source_option = click.option(
    "--source",
    "source_number",
    type=click.IntRange(1, 9),
    default=1,
    help="Numbers the rates feeds, which are merged.",
)


def validate_scope(region_id: str, area_id: str | None) -> None:
    if db.session.get(Region, region_id) is None:
        raise click.BadParameter(f"{region_id} is not a region", param_hint="--region")
    area = db.session.get(Area, area_id) if area_id else None
    if area_id is not None and (area is None or area.region_id != region_id):
        raise click.BadParameter(f"{area_id} is not an area of {region_id}", param_hint="--area")


def describe_feed(feed: Feed) -> str:
    """Names only the host, because an address can contain an API key."""
    status = f"fetched {feed.fetched_at:%Y-%m-%d %H:%M} UTC" if feed.fetched_at else "not fetched"
    failure = f"; last attempt failed: {feed.last_error}" if feed.last_error else ""
    scope = f"{feed.region_id}/{feed.area_id or '*'}"
    if feed.kind is FeedKind.RATES:
        scope = f"{feed.region_id} source {feed.source_number}"
    return f"{feed.kind} {scope} {HttpUrl(feed.url).host}: {status}{failure}"


@feed_commands.command("set")
@kind_argument
@click.argument("url")
@region_option
@area_option
@source_option
@click.option("--credit", required=True, help="The source's name, which the app shows.")
def set_feed(
    kind: str, url: str, region_id: str, area_id: str | None, source_number: int, credit: str
) -> None:
    """Register URL as the feed of KIND. The worker fetches it within a minute."""
    validate_scope(region_id, area_id)
    if kind == FeedKind.RATES and area_id is not None:
        raise click.BadParameter("a rates feed serves a whole region", param_hint="--area")
    if kind != FeedKind.RATES and source_number != 1:
        raise click.BadParameter(f"{kind} feeds have one source", param_hint="--source")
    try:
        url = str(HttpUrl(url))
    except ValidationError:
        raise click.BadParameter("expected an http or https address", param_hint="URL") from None
    service.register_feed(
        FeedKind(kind), region_id, area_id, url=url, credit=credit, source_number=source_number
    )
    db.session.commit()


@feed_commands.command("remove")
@kind_argument
@region_option
@area_option
@source_option
def remove_feed(kind: str, region_id: str, area_id: str | None, source_number: int) -> None:
    """Delete the feed of KIND and its cached value."""
    feed = service.find_feed(FeedKind(kind), region_id, area_id, source_number)
    if feed is None:
        raise click.ClickException(f"No {kind} feed for {region_id}/{area_id or '*'}")
    db.session.delete(feed)
    db.session.commit()


@feed_commands.command("list")
def list_feeds() -> None:
    """Show each feed's last success and last error."""
    for feed in service.list_feeds():
        click.echo(describe_feed(feed))


@feed_commands.command("refresh")
def refresh_feeds() -> None:
    """Fetch every feed now, and exit with status 1 if any fails."""
    feeds = service.list_feeds()
    for feed in feeds:
        service.refresh_feed(feed)
        db.session.commit()
        click.echo(describe_feed(feed))
    if any(feed.last_error for feed in feeds):
        raise click.ClickException("At least one feed failed")
