export const dataExport = {
  title: "Export",
  format: "Format",
  formats: {
    csv: { name: "CSV", description: "For spreadsheets such as Excel" },
    gpx: { name: "GPX", description: "For map apps and GPS devices" },
    json: { name: "JSON", description: "Every detail of your places and lists" },
  },
  footnote: "An export leaves out your photos. To keep those too, make a backup.",
  action: "Export %{format}",
  empty: {
    title: "Nothing to export yet",
    message: "Add a place or two, then take them with you as CSV, GPX or JSON.",
    action: "Go to the map",
  },
  writing: "Preparing your export",
  ready: "Your export is ready",
  failed: "Couldn’t export your places",
};
