"""A private PostgreSQL cluster, for tests that stop the database server."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.concurrency import find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "postgres" if os.geteuid() == 0 else None


def run_postgres_tool(name, *arguments, **options):
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    command = [Path(binary_directory) / name, *arguments]
    result = subprocess.run(command, capture_output=True, text=True, **options)
    assert result.returncode == 0, result.stderr


@dataclass
class Cluster:
    directory: str
    port: int

    def build_url(self, database_name="postgres"):
        return f"postgresql://postgres@127.0.0.1:{self.port}/{database_name}"

    def run_server_tool(self, name, *arguments):
        run_postgres_tool(name, "-D", "data", *arguments, user=CLUSTER_USER, cwd=self.directory)

    def start_server(self):
        options = f"-p {self.port} -h 127.0.0.1 -k '' -F"
        self.run_server_tool("pg_ctl", "--wait", "--log=server.log", "-o", options, "start")

    def stop_server(self):
        self.run_server_tool("pg_ctl", "--wait", "--mode=fast", "stop")


@contextmanager
def run_private_cluster():
    with TemporaryDirectory(prefix="finegram-cluster-") as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = Cluster(directory, find_free_port())
        cluster.run_server_tool(
            "initdb", "--username=postgres", "--auth=trust", "--no-sync", "--no-locale", "-EUTF8"
        )
        cluster.start_server()
        try:
            yield cluster
        finally:
            cluster.stop_server()
