"""The application factory."""

from typing import Any

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from longtail.accounts.routes import blueprint as accounts_blueprint
from longtail.accounts.sockets import register_device
from longtail.budgets.routes import blueprint as budgets_blueprint
from longtail.catalog.routes import blueprint as catalog_blueprint
from longtail.chats.routes import blueprint as chats_blueprint
from longtail.config import API_PREFIX, SERVER_DIRECTORY, Settings, load_settings
from longtail.content.commands import content_commands
from longtail.errors import register_error_handlers
from longtail.extensions import db, limiter, migrate, socketio
from longtail.favourites.routes import blueprint as favourites_blueprint
from longtail.feeds.commands import feed_commands
from longtail.friends.routes import blueprint as friends_blueprint
from longtail.gpx.routes import blueprint as gpx_blueprint
from longtail.health.routes import blueprint as health_blueprint
from longtail.itineraries.routes import blueprint as itineraries_blueprint
from longtail.jobs import create_celery_app
from longtail.logs import get_route_template
from longtail.member_photos.routes import blueprint as member_photos_blueprint
from longtail.moderation.commands import moderation_commands
from longtail.moderation.routes import blueprint as moderation_blueprint
from longtail.notifications.routes import blueprint as notifications_blueprint
from longtail.open_data.commands import open_data_commands
from longtail.openapi import flatten_schema_names
from longtail.packs.commands import pack_commands
from longtail.packs.routes import blueprint as packs_blueprint
from longtail.photos.routes import blueprint as photos_blueprint
from longtail.phrasebook.routes import blueprint as phrasebook_blueprint
from longtail.privacy.routes import blueprint as privacy_blueprint
from longtail.questions.routes import blueprint as questions_blueprint
from longtail.rate_limits import build_limiter_config
from longtail.rates.routes import blueprint as rates_blueprint
from longtail.reviews.commands import review_commands
from longtail.reviews.routes import blueprint as reviews_blueprint
from longtail.rides.routes import blueprint as rides_blueprint
from longtail.routing.routes import blueprint as routing_blueprint
from longtail.schemas import SlugConverter, StrictJsonProvider
from longtail.socket_server import build_socket_options
from longtail.tiles.routes import blueprint as tiles_blueprint
from longtail.trail_tips.routes import blueprint as trail_tips_blueprint
from longtail.translator.routes import blueprint as translator_blueprint
from longtail.weather.commands import weather_commands
from longtail.weather.routes import blueprint as weather_blueprint

# Upload routes raise this limit for their own request.
MAX_REQUEST_BYTE_COUNT = 1024 * 1024
DATABASE_CONNECT_TIMEOUT_S = 5

BLUEPRINTS = [
    accounts_blueprint,
    budgets_blueprint,
    catalog_blueprint,
    favourites_blueprint,
    gpx_blueprint,
    health_blueprint,
    itineraries_blueprint,
    packs_blueprint,
    photos_blueprint,
    rates_blueprint,
    routing_blueprint,
    tiles_blueprint,
    rides_blueprint,
    trail_tips_blueprint,
    weather_blueprint,
    chats_blueprint,
    friends_blueprint,
    member_photos_blueprint,
    moderation_blueprint,
    notifications_blueprint,
    privacy_blueprint,
    questions_blueprint,
    reviews_blueprint,
    phrasebook_blueprint,
    translator_blueprint,
]
COMMAND_GROUPS = [
    content_commands,
    feed_commands,
    open_data_commands,
    pack_commands,
    weather_commands,
    moderation_commands,
    review_commands,
]


class Application(APIFlask):
    def log_exception(self, exc_info: Any) -> None:
        """Flask's own message holds the request's path."""
        self.logger.error("Exception on %s", get_route_template(), exc_info=exc_info)


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or load_settings()
    # The interactive docs page is disabled because it loads scripts from a CDN.
    app = Application("longtail", title="Longtail API", version="1", docs_path=None)
    app.config.update(
        SETTINGS=settings,
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTE_COUNT,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_S,
                "options": "-c timezone=UTC",
            },
        },
        **build_limiter_config(settings),
    )
    if settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]

    db.init_app(app)
    migrate.init_app(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    limiter.init_app(app)
    socketio.init_app(app, **build_socket_options(settings))
    socketio.on_event("connect", register_device)
    app.extensions["celery"] = create_celery_app(app, settings)
    app.url_map.converters["slug"] = SlugConverter
    app.json = StrictJsonProvider(app)
    app.spec_processor(flatten_schema_names)  # type: ignore[arg-type]
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint, url_prefix=API_PREFIX)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    return app
