export const placeSheet = {
  errors: {
    titleRequired: "Give this place a title.",
    titleTooLong: "Shorten the title to %{limit} characters or fewer.",
    notesTooLong: "Shorten the notes to %{limit} characters or fewer.",
    latitude: "Enter a latitude from −90 to 90.",
    longitude: "Enter a longitude from −180 to 180.",
  },
};
