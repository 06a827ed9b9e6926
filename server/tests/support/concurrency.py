from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app

from plenum.extensions import db


def run_concurrently(functions):
    """Start functions together, each in its own thread and app context, and return the results."""
    app = current_app._get_current_object()
    barrier = Barrier(len(functions))

    def run_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    db.session.commit()
    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions))
    db.session.expire_all()
    return results
