"""Finds the town that a point belongs to."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import numpy as np

KM_PER_DEGREE = 111.195
MAX_DISTANCE_KM = 25.0
RADIUS_KM_PER_ROOT_POPULATION = 0.004
MIN_POPULATION = 500


@dataclass(frozen=True)
class Town:
    name: str
    region: str


class TownIndex:
    """One country's towns, as columns sorted by latitude."""

    def __init__(self, rows: Iterable[Sequence[str]]) -> None:
        """Take rows of latitude, longitude, population, name and region, sorted by latitude."""
        latitudes, longitudes, populations, names, regions = zip(*rows, strict=True)
        self._latitudes = np.array(latitudes, dtype=np.float64)
        self._longitudes = np.array(longitudes, dtype=np.float64)
        self._radii_km = RADIUS_KM_PER_ROOT_POPULATION * np.sqrt(
            np.maximum(np.array(populations, dtype=np.float64), MIN_POPULATION)
        )
        self._names = np.array(names, dtype=np.dtypes.StringDType())
        self._regions = np.array(regions, dtype=np.dtypes.StringDType())

    def find_town(self, latitude: float, longitude: float) -> Town | None:
        """Return the largest town whose radius covers the point, else the nearest in radii.

        Return None when no town is within MAX_DISTANCE_KM.
        """
        margin = MAX_DISTANCE_KM / KM_PER_DEGREE
        band = np.arange(*np.searchsorted(self._latitudes, [latitude - margin, latitude + margin]))
        north_degrees = self._latitudes[band] - latitude
        east_degrees = (self._longitudes[band] - longitude + 180) % 360 - 180
        distances_km = KM_PER_DEGREE * np.hypot(
            north_degrees, east_degrees * np.cos(np.radians(latitude))
        )

        is_candidate = distances_km <= MAX_DISTANCE_KM
        if not is_candidate.any():
            return None
        candidates = band[is_candidate]
        radii_km = self._radii_km[candidates]
        distances_in_radii = distances_km[is_candidate] / radii_km

        is_covering = distances_in_radii <= 1
        if is_covering.any():
            index = candidates[np.argmax(radii_km * is_covering)]
        else:
            index = candidates[np.argmin(distances_in_radii)]
        return Town(name=self._names[index], region=self._regions[index])
