"""The development server: `python -m dev.server`, run from the repository root."""
