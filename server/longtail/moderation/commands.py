from uuid import UUID

import click
from flask.cli import AppGroup

from longtail.accounts.models import Profile
from longtail.extensions import db
from longtail.moderation import service
from longtail.moderation.models import ReportTargetType
from longtail.questions.models import Question

moderation_commands = AppGroup("moderation", help="Resolve members' reports.")

type_argument = click.argument(
    "target_type",
    type=click.Choice([item.value for item in ReportTargetType], case_sensitive=False),
)
id_argument = click.argument("target_id", type=click.UUID)


def require_target(target_type: str, target_id: UUID) -> service.Target:
    target = service.find_target(ReportTargetType(target_type), target_id)
    if target is None:
        raise click.ClickException(f"No {target_type} has the id {target_id}")
    return target


def get_target_text(target: service.Target) -> str:
    if isinstance(target, Profile):
        return target.display_name
    return f"{target.title} {target.body}" if isinstance(target, Question) else target.body


@moderation_commands.command("list")
def list_reports() -> None:
    """Show each reported post or profile with its status, reasons and text."""
    for (target_type, target_id), reports in service.list_pending_reports().items():
        # Its author may have deleted the target since.
        if target := service.find_target(target_type, target_id):
            reasons = ", ".join(report.reason for report in reports)
            # `repr` keeps a member's text from sending control sequences to the terminal.
            text = repr(get_target_text(target))
            click.echo(f"{target_type} {target_id} {target.status} ({reasons}): {text}")


@moderation_commands.command("restore")
@type_argument
@id_argument
def restore_target(target_type: str, target_id: UUID) -> None:
    """Show the target again and dismiss its reports."""
    service.restore_target(require_target(target_type, target_id))
    db.session.commit()


@moderation_commands.command("remove")
@type_argument
@id_argument
def remove_target(target_type: str, target_id: UUID) -> None:
    """Delete a post, or reset a profile's name and avatar."""
    service.remove_target(require_target(target_type, target_id))
