export const placeSheet = {};
