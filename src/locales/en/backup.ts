export const backup = {
  title: "Back up and restore",
  create: {
    title: "Back up",
    description: "One file with your places, lists and a small copy of each photo.",
    action: "Create backup",
    empty: "Nothing to back up yet. Add a place, or restore a backup below.",
    writing: "Making your backup",
    ready: "Your backup is ready",
    failed: "Couldn’t make your backup",
  },
  footnote: "Anyone with a backup can read it, so keep it somewhere private.",
  missingPhotos: {
    title: {
      one: "1 photo isn’t on this phone yet",
      other: "%{count} photos aren’t on this phone yet",
    },
    message:
      "A backup made now has all your places, but only the photos that sync has downloaded so far.",
    confirm: "Back up anyway",
    cancel: "Not now",
  },
  restore: {
    title: "Restore",
    description: "Adds a backup to this journal. You’ll see what it holds first.",
    action: "Choose a backup",
    reading: "Checking your backup",
    readFailed: "Couldn’t open this file",
    restoring: "Restoring your journal",
    failed: "Couldn’t restore your backup",
  },
  preview: {
    title: "Ready to restore",
    madeOn: "Backup from %{date}",
    newPlaces: "Places to add",
    duplicatePlaces: "Places you already have",
    newLists: "Lists to add",
    footnote: "Places that aren’t in the backup stay as they are.",
    action: "Restore",
  },
  duplicates: {
    title: "Replace duplicates?",
    message:
      "You already have %{records} from this backup. Replacing undoes any changes made since then.",
    placesAndLists: "%{places} and %{lists}",
    replace: "Replace",
    keep: "Keep mine",
  },
  restored: {
    title: "Backup restored",
    added: { one: "1 place added.", other: "%{count} places added." },
    nothingAdded: "No new places.",
    listsAdded: { one: "1 list added.", other: "%{count} lists added." },
    replace: { one: "1 duplicate replaced.", other: "%{count} duplicates replaced." },
    keep: { one: "1 duplicate left as it was.", other: "%{count} duplicates left as they were." },
    showMap: "Show on the map",
  },
};
