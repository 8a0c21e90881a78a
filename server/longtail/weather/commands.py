import click
from flask.cli import AppGroup

from longtail.extensions import db
from longtail.feeds.commands import region_option, validate_scope
from longtail.weather import service

weather_commands = AppGroup("weather", help="Publish editors' reports.")


@weather_commands.command("publish-dive-report")
@region_option
@click.option("--summary", required=True, help="Sites and conditions, in English.")
@click.option("--summary-th", help="The same in Thai.")
@click.option("--visibility", "visibility_m", type=click.IntRange(0, 100), help="In metres.")
@click.option("--credit", required=True, help="Who reported it, which the app shows.")
def publish_dive_report(
    region_id: str, summary: str, summary_th: str | None, visibility_m: int | None, credit: str
) -> None:
    """Replace the region's dive report, dated now."""
    validate_scope(region_id, None)
    summary, summary_th, credit = summary.strip(), (summary_th or "").strip(), credit.strip()
    if not summary or not credit:
        raise click.UsageError("--summary and --credit must not be blank")
    translations = {"en": summary} | ({"th": summary_th} if summary_th else {})
    service.publish_dive_report(
        region_id, summary=translations, visibility_m=visibility_m, credit=credit
    )
    db.session.commit()
