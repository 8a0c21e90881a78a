import click
from flask.cli import AppGroup

from longtail.extensions import db
from longtail.packs.builder import build_pack
from longtail.packs.service import list_packs

pack_commands = AppGroup("packs", help="Manage offline packs.")


@pack_commands.command("build")
@click.argument("pack_id", required=False)
def build_packs(pack_id: str | None) -> None:
    """Build the pack PACK_ID, or all packs, in this process. Current archives are kept."""
    packs = [pack for pack in list_packs() if pack_id in (None, pack.id)]
    if pack_id and not packs:
        raise click.ClickException(f"no live region has a pack with id {pack_id}")
    for pack in packs:
        is_built = build_pack(pack)
        db.session.commit()
        click.echo(f"{pack.id}: {'built' if is_built else 'up to date'}")
