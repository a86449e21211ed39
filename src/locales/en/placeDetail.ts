export const placeDetail = {};
