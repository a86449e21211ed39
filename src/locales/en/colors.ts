export const colors = {
  orange: "Orange",
  red: "Red",
  pink: "Pink",
  purple: "Purple",
  indigo: "Indigo",
  blue: "Blue",
  teal: "Teal",
  green: "Green",
  ochre: "Ochre",
  charcoal: "Charcoal",
};
