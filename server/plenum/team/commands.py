import click
from flask.cli import with_appcontext
from pydantic import ValidationError

from plenum.errors import ApiError
from plenum.team.schemas import NewOrganisation
from plenum.team.service import create_organisation
from plenum.transactions import commit_transaction


@click.command("create-organisation")
@click.option("--name", required=True, help="Name of the organisation.")
@click.option("--author-email", required=True, help="E-mail address of its first author.")
@click.option("--author-name", required=True, help="Display name of its first author.")
@with_appcontext
def create_organisation_command(name: str, author_email: str, author_name: str) -> None:
    """Create an organisation and its first author."""
    try:
        details = NewOrganisation(name=name, author_email=author_email, author_name=author_name)
        organisation = create_organisation(details)
    except ValidationError as error:
        messages = [f"{issue['loc'][0]}: {issue['msg']}" for issue in error.errors()]
        raise click.UsageError("\n".join(messages)) from error
    except ApiError as error:
        raise click.ClickException(str(error)) from error
    commit_transaction()
    click.echo(f"Created {organisation.name}. {details.author_email} can now sign in.")
