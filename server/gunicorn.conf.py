"""Read by `gunicorn` when it starts in this directory. Command-line options override it."""

wsgi_app = "plenum.wsgi:app"

# Each phone keeps a WebSocket open, which would hold a thread in any other worker class.
# preload_app must stay off: gevent has to patch the standard library before the app is imported.
worker_class = "gevent"

accesslog = "-"
# Omits the client address and the query string.
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(B)s bytes %(M)s ms"
# A device can spend longer than the default 2 s committing a page between two requests, and a
# request that reuses a connection as the server closes it fails.
keepalive = 75
