"""Model-labelled points. The rule was tuned on "tuning" and never on "holdout"."""

import json
import unicodedata
from pathlib import Path
from typing import TypedDict


class LabelledPoint(TypedDict):
    name: str
    latitude: float
    longitude: float
    countryCode: str | None
    cities: list[str] | None  # The accepted names, or None when the city is not scored.


def read_points(set_name: str) -> list[LabelledPoint]:
    path = Path(__file__).with_name(f"{set_name}-points.json")
    points: list[LabelledPoint] = json.loads(path.read_bytes())
    return points


def calculate_city_accuracy(points: list[LabelledPoint], cities: list[str | None]) -> float:
    """Return the share of scored points whose entry in `cities` is accepted, ignoring accents."""
    results = [
        city is not None and _remove_accents(city) in map(_remove_accents, point["cities"])
        for point, city in zip(points, cities, strict=True)
        if point["cities"]
    ]
    return sum(results) / len(results)


def _remove_accents(text: str) -> str:
    characters = unicodedata.normalize("NFD", text)
    return "".join(character for character in characters if not unicodedata.combining(character))
