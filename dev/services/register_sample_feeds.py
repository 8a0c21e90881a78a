"""Registers the local feed server and a sample dive report, through the editors' commands.

The commands run in this process, because starting Flask once per feed would take a minute.
"""

import os

from longtail.app import create_app
from longtail.feeds.models import FeedKind
from longtail.feeds.service import find_feed
from longtail.regions.models import Area, Region
from longtail.regions.service import list_areas, list_live_regions

CREDIT = "Sample data"
INLAND_AREA_IDS = {"kathu", "old-town", "phuket-town", "thalang"}

app = create_app()


def run_command(*arguments: str) -> None:
    app.cli.main(arguments, standalone_mode=False)


def register_feed(kind: FeedKind, region: Region, area: Area | None = None) -> None:
    """Leaves a feed that the developer has pointed at another source."""
    feed = find_feed(kind, region.id, area.id if area else None)
    if feed and feed.credit != CREDIT:
        return
    url = f"http://127.0.0.1:{os.environ['FEED_PORT']}/{kind}?latitude={(area or region).lat}"
    area_options = [f"--area={area.id}"] if area else []
    run_command(
        "feeds",
        "set",
        kind.value,
        url,
        f"--region={region.id}",
        f"--credit={CREDIT}",
        *area_options,
    )


def main() -> None:
    for region in list_live_regions():
        for kind in FeedKind:
            register_feed(kind, region)
        for area in list_areas(region):
            register_feed(FeedKind.FORECAST, region, area)
            if area.id not in INLAND_AREA_IDS:
                register_feed(FeedKind.MARINE, region, area)
        run_command(
            "weather",
            "publish-dive-report",
            f"--region={region.id}",
            "--summary=Clear water and a mild current at Racha Yai. Hazier at Shark Point.",
            "--summary-th=เกาะราชาใหญ่น้ำใส กระแสน้ำอ่อน ส่วนหินหมูสังน้ำขุ่นกว่าเล็กน้อย",
            "--visibility=20",
            f"--credit={CREDIT}",
        )


if __name__ == "__main__":
    with app.app_context():
        main()
