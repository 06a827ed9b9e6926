"""Development and test tooling for the server. A release does not include it."""
