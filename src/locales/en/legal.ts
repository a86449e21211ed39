export const legal = {
  about: {
    title: "About",
    rowTitle: "About Roamink",
    appName: "Roamink",
    tagline: "A private map of where you’ve been",
    version: "Version %{version}",
    legal: "Legal",
    credits: "Credits",
    linkFailed: "Couldn’t open that page",
  },
  credits: {
    geoNames: { title: "GeoNames", body: "Town and region names, adapted · CC BY 4.0" },
    countryCoder: { title: "country-coder", body: "Borders and country names · ISC licence" },
    naturalEarth: { title: "Natural Earth", body: "Coastlines · Public domain" },
    googleMaps: { title: "Google Maps", body: "Maps and street-level views" },
    inter: { title: "Inter", body: "Typeface · SIL Open Font Licence" },
    lucide: { title: "Lucide", body: "Icons · ISC licence" },
  },
  privacy: {
    title: "Privacy",
    headline: "Your journal is private",
    summary:
      "It lives on your phone. Roamink has no account, adverts or analytics of its own, and never asks where you are. This is everything that leaves your phone, and who receives it.",
    addresses: {
      title: "Finding an address",
      recipient: "Roamink’s server",
      body: "The coordinates of each place you pin, move or import, without your name or sign-in. The server answers from its own atlas and neither stores nor logs them.",
    },
    maps: {
      title: "Maps and street views",
      recipient: "Google",
      body: "The area of the map you are looking at, and a place’s coordinates when you open it, to find its street view. Google Maps also collects device details, usage and crash reports under Google’s privacy policy. It never receives your titles, notes or photos.",
    },
    sync: {
      title: "Sync, if you turn it on",
      recipient: "Roamink’s server",
      body: "Your places with their notes, your lists, and a small copy of each photo with its date and position, plus a random code for this phone. They are stored so your other devices can fetch them, and are not end-to-end encrypted. Original photos and settings are never uploaded. Delete cloud copy, under Sync, removes it all.",
    },
    signIn: {
      title: "Signing in to sync",
      recipient: "Your sign-in provider",
      body: "You sign in on the provider’s own page, so it knows that you use Roamink. Our server keeps only a scrambled identifier, never your name, email or password.",
    },
    support: {
      title: "Contacting support",
      recipient: "Roamink’s support team",
      body: "Your message, the app’s version and your email address if you give one. Our server passes them on by email.",
    },
    exports: {
      title: "Exports and backups",
      recipient: "Whoever you choose",
      body: "The file is made on your phone and goes only where you share it. It is not encrypted.",
    },
    purchases: {
      title: "Buying Premium",
      recipient: "Your app store",
      body: "The store handles the payment and tells the app whether Premium is active. Roamink never sees your card.",
    },
    device: {
      title: "Your phone’s own backup",
      recipient: "Apple or Google",
      body: "If your phone backs up its apps, that backup can include your journal. You control this in your phone’s settings.",
    },
    recipient: "To: %{name}",
    footnote:
      "As with anything online, each recipient also sees your phone’s internet address. Our server uses it to limit abuse.",
  },
  terms: {
    title: "Terms",
    headline: "Using Roamink",
    summary: "By using the app you agree to these terms.",
    ownership: {
      title: "Your journal is yours",
      body: "You own your places, notes and photos. If you turn on sync, you allow us to store them only so that your devices can fetch them. Add only what you have the right to keep.",
    },
    freePlan: {
      title: "The free plan",
      body: "It holds %{places} places, and %{lists} lists of your own beside the built-in ones. Sync is free.",
    },
    premium: {
      title: "Premium",
      body: "Monthly and yearly plans renew at the price shown until you cancel them in your app store, at least 24 hours before the next period. Lifetime is one payment. The store handles payments and refunds.",
    },
    lapse: {
      title: "If Premium ends",
      body: "Nothing is deleted or hidden, and you can still edit everything. You can’t add places or lists while you are over a free limit, and export, backup and the advanced map styles lock again.",
    },
    maps: {
      title: "Maps and addresses",
      body: "Maps and street views come from Google and are subject to the Google Maps terms and Google’s privacy policy. Borders and addresses are approximate, take no side in any dispute, and are not for navigation.",
    },
    warranty: {
      title: "Our promise, and its limits",
      body: "We take care with your journal, but Roamink is provided as it is and sync may sometimes be unavailable, so keep a copy of what matters. Nothing here limits your rights as a consumer.",
    },
  },
};
