export const shell = {
  tabs: { map: "Map", lists: "Lists", stats: "Stats", settings: "Settings" },
  startupFailure: {
    title: "Your journal didn’t open",
    message:
      "Nothing has been changed or deleted. If your phone is short of space, free some, then try again.",
  },
  crash: {
    title: "Something went wrong",
    message: "Your saved places are safe. Try again, or reopen Roamink.",
  },
  notFound: {
    title: "This page is off the map",
    message: "The link you followed doesn’t lead anywhere in Roamink.",
    action: "Go to the map",
  },
};
