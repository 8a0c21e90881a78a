"""The application factory."""

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from longtail.accounts.routes import blueprint as accounts_blueprint
from longtail.catalog.routes import blueprint as catalog_blueprint
from longtail.config import API_PREFIX, SERVER_DIRECTORY, Settings, load_settings
from longtail.content.commands import content_commands
from longtail.errors import register_error_handlers
from longtail.extensions import db, limiter, migrate
from longtail.favourites.routes import blueprint as favourites_blueprint
from longtail.feeds.commands import feed_commands
from longtail.gpx.routes import blueprint as gpx_blueprint
from longtail.health.routes import blueprint as health_blueprint
from longtail.itineraries.routes import blueprint as itineraries_blueprint
from longtail.jobs import create_celery_app
from longtail.open_data.commands import open_data_commands
from longtail.openapi import flatten_schema_names
from longtail.packs.commands import pack_commands
from longtail.packs.routes import blueprint as packs_blueprint
from longtail.photos.routes import blueprint as photos_blueprint
from longtail.rides.routes import blueprint as rides_blueprint
from longtail.routing.routes import blueprint as routing_blueprint
from longtail.schemas import SlugConverter, StrictJsonProvider
from longtail.tiles.routes import blueprint as tiles_blueprint
from longtail.trail_tips.routes import blueprint as trail_tips_blueprint
from longtail.weather.commands import weather_commands
from longtail.weather.routes import blueprint as weather_blueprint

# Upload routes raise this limit for their own request.
MAX_REQUEST_BYTE_COUNT = 1024 * 1024
DATABASE_CONNECT_TIMEOUT_S = 5

BLUEPRINTS = [
    accounts_blueprint,
    catalog_blueprint,
    favourites_blueprint,
    gpx_blueprint,
    health_blueprint,
    itineraries_blueprint,
    packs_blueprint,
    photos_blueprint,
    routing_blueprint,
    tiles_blueprint,
    rides_blueprint,
    trail_tips_blueprint,
    weather_blueprint,
]
COMMAND_GROUPS = [
    content_commands,
    feed_commands,
    open_data_commands,
    pack_commands,
    weather_commands,
]


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or load_settings()
    # The interactive docs page is disabled because it loads scripts from a CDN.
    app = APIFlask("longtail", title="Longtail API", version="1", docs_path=None)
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
    )
    if settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]

    db.init_app(app)
    migrate.init_app(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    limiter.init_app(app)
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
