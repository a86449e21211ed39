"""Point queries on country and land polygons."""

from collections.abc import Mapping, Sequence

import shapely
from shapely.geometry.base import BaseGeometry


class CountryIndex:
    """Country polygons, which include coastal waters and do not overlap."""

    def __init__(self, areas_by_code: Mapping[str, BaseGeometry]) -> None:
        self.country_codes = list(areas_by_code)
        self._tree = _build_tree(list(areas_by_code.values()))

    def find_country_code(self, point: shapely.Point) -> str | None:
        for index in self._tree.query(point):
            if self._tree.geometries[index].intersects(point):
                return self.country_codes[int(index)]
        return None


class LandIndex:
    def __init__(self, land_masses: Sequence[BaseGeometry]) -> None:
        self._tree = _build_tree(land_masses)

    def has_land_within(self, point: shapely.Point, distance_degrees: float) -> bool:
        indexes = self._tree.query(point.buffer(distance_degrees, cap_style="square"))
        return bool(shapely.dwithin(self._tree.geometries[indexes], point, distance_degrees).any())


def _build_tree(geometries: Sequence[BaseGeometry]) -> shapely.STRtree:
    # The tree's own predicates would prepare the point and scan each polygon's every edge.
    shapely.prepare(geometries)
    return shapely.STRtree(geometries)
