export const documents = {
  listCount: { one: "1 list", other: "%{count} lists" },
  photoCount: { one: "1 photo", other: "%{count} photos" },
  keepOpen: "Keep Roamink open until this finishes.",
  percentage: "%{percentage}%",
  readyMessage: "Not saved or sent yet? Share it again.",
  shareAgain: "Share again",
  kilobytes: "%{size} KB",
  megabytes: "%{size} MB",
  failures: {
    storageFull: "There isn’t enough space on this phone. Free some up and try again.",
    unknown: "Something went wrong on this phone. Please try again.",
    tooLarge:
      "A backup holds up to %{placeCount} places, %{listCount} lists and %{gigabyteCount} GB. This one is larger.",
    notBackup: "This file isn’t a Roamink backup. Choose a file made with Create backup.",
    export:
      "This file is an export, which can’t be restored. Choose a file made with Create backup.",
    newerVersion:
      "This backup comes from a newer version of Roamink. Update the app to restore it.",
    truncated: "This backup is cut short. It may not have finished downloading or copying.",
    damaged: "Part of this backup is damaged. Try another copy of it.",
  },
  unchanged: "Your journal hasn’t changed.",
};
