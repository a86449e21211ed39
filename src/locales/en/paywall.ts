export const paywall = {
  reasons: {
    places: { title: "Room for every place", message: "You have used all %{places} free places." },
    placesRemaining: {
      title: "Room for every place",
      message: "That would take you past your %{places} free places.",
    },
    lists: { title: "A list for everything", message: "You have used your %{lists} free lists." },
    export: { title: "Take your journal anywhere", message: "Export is part of Premium." },
    backup: { title: "Keep a copy of it all", message: "Backup and restore are part of Premium." },
    mapStyle: { title: "See the world your way", message: "This map style is part of Premium." },
    upgrade: { title: "Roamink Premium", message: "Your whole journal, with no limits." },
  },
  benefits: {
    unlimited: "Unlimited places, photos and lists",
    export: "Export to CSV, JSON and GPX",
    backup: "Backup and restore",
    mapStyles: "Advanced map styles",
  },
  plans: "Plans",
  products: {
    monthly: {
      name: "Monthly",
      price: "%{price} / month",
      buy: "Buy monthly",
      terms: "Renews at %{price} a month until cancelled.",
    },
    yearly: {
      name: "Yearly",
      price: "%{price} / year",
      buy: "Buy yearly",
      terms: "Renews at %{price} a year until cancelled.",
    },
    lifetime: {
      name: "Lifetime",
      price: "%{price} once",
      buy: "Buy lifetime",
      terms: "One payment of %{price}. Nothing renews.",
    },
  },
  saving: "Save %{percentage}%",
  restore: "Restore purchases",
  notNow: "Not now",
  loading: "Loading plans",
  offersFailed: {
    title: "Couldn’t load the plans",
    message: "Check your connection and try again. Your journal is safe.",
  },
  noOffers: {
    title: "Premium isn’t on sale yet",
    message: "Everything in your journal stays yours to view, edit and sync for free.",
  },
  outcomes: {
    purchased: "Welcome to Premium",
    restored: "Premium restored",
    cancelled: "Purchase cancelled. You haven’t been charged.",
    purchaseFailed:
      "The purchase didn’t go through. Try again, or restore purchases if you were charged.",
    nothingToRestore: "No purchases to restore.",
    restoreFailed: "Couldn’t reach the store. Check your connection and try again.",
  },
};
