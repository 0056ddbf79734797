"""The demo business. It is planned from a fixed random seed, then pushed through the HTTP API."""
