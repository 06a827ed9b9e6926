"""The server, opened to the browser preview, which runs on another local port."""

import re

from flask_cors import CORS

from plenum.wsgi import app

PREVIEW_ORIGIN = re.compile(r"^http://(localhost|127\.0\.0\.1):\d+$")
PREFLIGHT_CACHE_SECONDS = 600

CORS(app, origins=[PREVIEW_ORIGIN], max_age=PREFLIGHT_CACHE_SECONDS)
