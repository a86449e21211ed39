from roamink.geo.towns import KM_PER_DEGREE, TownIndex


def create_row(name, *, north_km=0, longitude=0, population=500):
    return [str(north_km / KM_PER_DEGREE), str(longitude), str(population), name, ""]


def test_prefers_the_largest_town_whose_radius_covers_the_point():
    index = TownIndex(
        [create_row("Borough", population=50_000), create_row("City", north_km=7, population=4e6)]
    )

    assert index.find_town(0, 0).name == "City"


def test_keeps_a_town_outside_the_radius_of_a_larger_one():
    index = TownIndex(
        [create_row("Suburb", population=50_000), create_row("City", north_km=9, population=4e6)]
    )

    assert index.find_town(0, 0).name == "Suburb"


def test_measures_distance_in_radii_when_no_town_covers_the_point():
    index = TownIndex(
        [create_row("Village", north_km=2), create_row("City", north_km=10, population=1e6)]
    )

    assert index.find_town(0, 0).name == "City"


def test_finds_a_town_of_unknown_population():
    index = TownIndex([create_row("Hamlet", north_km=1, population=0)])

    assert index.find_town(0, 0).name == "Hamlet"


def test_ignores_a_town_beyond_25_km():
    index = TownIndex([create_row("City", north_km=26, population=2e7)])

    assert index.find_town(0, 0) is None


def test_finds_a_town_across_the_antimeridian():
    index = TownIndex([create_row("Village", longitude=179.95)])

    assert index.find_town(0, -179.95).name == "Village"
