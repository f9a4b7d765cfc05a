"""Shared test code, and the tests that span several apps."""

# The import sets the default DATABASE_URL and REDIS_URL before the settings read them.
import dev
