"""Flask extensions, bound to the application in `create_app`."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from longtail.database import Model

db = SQLAlchemy(metadata=Model.metadata)
migrate = Migrate()
limiter = Limiter(get_remote_address, strategy="moving-window")
socketio = SocketIO()
