export const stats = {
  title: "Stats",
  countries: { one: "Country", other: "Countries" },
  cities: { one: "City", other: "Cities" },
  places: { one: "Place", other: "Places" },
  mapLabel: "World map with %{countries} filled in",
  placesPerCountry: "Places per country",
  showAll: "Show all",
  showFewer: "Show fewer",
  noCountries: "A country appears here once one of your places has an address in it.",
  recentVisits: "Recent visits",
  empty: {
    title: "The world awaits",
    message: "Add a place on the map or import some photos, and your totals will grow here.",
    action: "Add your first place",
  },
  country: {
    summary: "%{places} in %{cities}",
    emptyTitle: "No places here",
    emptyMessage:
      "Your journal has no places in this country. They may have been moved or deleted.",
    emptyAction: "See your stats",
  },
};
