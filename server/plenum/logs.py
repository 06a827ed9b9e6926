import logging
import traceback
from types import TracebackType

from plenum.settings import Settings

LOG_FORMAT = "%(asctime)s %(levelname)s [%(process)d] %(name)s: %(message)s"

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Writes an exception's frames and type but not its message.

    The messages of PostgreSQL, SMTP and parser errors quote readings and e-mail addresses.
    """

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        return format_exception_chain(exception_info[1])


def format_exception_chain(exception: BaseException | None) -> str:
    if exception is None:
        return ""
    frames = "".join(traceback.format_tb(exception.__traceback__))
    description = f"{frames}{type(exception).__module__}.{type(exception).__qualname__}"
    if exception.__cause__ is None:
        return description
    return f"{description}, caused by:\n{format_exception_chain(exception.__cause__)}"


def configure_logging(settings: Settings) -> None:
    formatter_class = logging.Formatter if settings.log_exception_messages else RedactingFormatter
    handler = logging.StreamHandler()
    handler.setFormatter(formatter_class(LOG_FORMAT))
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    # Socket.IO adds a handler of its own to a logger that has no level.
    for logger_name in ("socketio.server", "engineio.server"):
        logging.getLogger(logger_name).setLevel(logging.ERROR)
