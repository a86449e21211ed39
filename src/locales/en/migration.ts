export const migration = {
  running: {
    title: "Bringing your places over",
    message: "This happens once. Nothing is deleted.",
    progress: "%{completed} of %{total}",
  },
  done: {
    title: { one: "1 place brought over.", other: "%{count} places brought over." },
    message: "Cities and countries fill in when you’re online.",
  },
  unusable: {
    title: {
      one: "1 entry has no usable position",
      other: "%{count} entries have no usable position",
    },
    names: "%{names}. Still kept in your old data.",
    namesAndMore: "%{names} and %{count} more. Still kept in your old data.",
  },
  missingPhotos: {
    title: { one: "1 photo couldn’t be found", other: "%{count} photos couldn’t be found" },
    message: { one: "Its place is here without it.", other: "Their places are here without them." },
  },
  shortenedNotes: {
    title: { one: "1 long note was shortened", other: "%{count} long notes were shortened" },
    message: "The full text is still kept in your old data.",
  },
  failed: {
    title: "Couldn’t bring your places\u00A0over",
    message: "Nothing is lost. Retry now, or continue and we’ll try again next time.",
    storageFull:
      "There isn’t enough space on this phone. Nothing is lost. Free some up and retry, or continue and we’ll try again next time.",
  },
  continue: "Continue",
  savedDate: "Saved date: %{dateText}",
};
