/** The `id` of the /lists/[id] route that shows every place. */
export const ALL_PLACES_ID = "all";
