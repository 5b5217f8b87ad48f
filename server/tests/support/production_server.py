from dataclasses import replace

from dev.sample_records import generate_id
from dev.server_process import HOST, start_server


def start_production_server(database_url, smtp_port, worker_count=1, **settings):
    """Run the command of docs/server.md."""
    arguments = ["uvicorn", "tarazu.main:create_production_app", "--factory"]
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "s" * 32,
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "Tarazu <hello@example.com>",
        "WEB_CONCURRENCY": str(worker_count),
        # The client and uvicorn both default to 5 s, so a request could meet a closing connection.
        "UVICORN_TIMEOUT_KEEP_ALIVE": "600",
    }
    return start_server(arguments, environment | settings)


def connect_device(member, server):
    """Return a new device of `member` that sends its requests to `server`."""
    return replace(member, user=replace(member.user, client=server.client), device_id=generate_id())
