"""Reverse geocoding from bundled data. docs/geodata.md describes the method."""
