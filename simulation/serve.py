"""Runs the development server with small pull pages, so that most rounds take several requests."""

from unittest.mock import patch

from dev.server.__main__ import cli

from finegram.sync import pull

if __name__ == "__main__":
    with patch.object(pull, "PAGE_SIZE", 15):
        cli()
