import aitzgorri from "./samples/aitzgorri.jpg";
import dandelions from "./samples/dandelions.jpg";
import dogsOnBalcony from "./samples/dogs-on-balcony.jpg";
import fig from "./samples/fig.jpg";
import forestStream from "./samples/forest-stream.jpg";
import hilltopSunset from "./samples/hilltop-sunset.jpg";
import paintbrushes from "./samples/paintbrushes.jpg";
import picosDeEuropa from "./samples/picos-de-europa.jpg";
import wine from "./samples/wine.jpg";

/** Asset modules for expo-asset. Their credits are in samples/CREDITS.md. */
export const SAMPLE_PHOTOS = {
  aitzgorri,
  dandelions,
  dogsOnBalcony,
  fig,
  forestStream,
  hilltopSunset,
  paintbrushes,
  picosDeEuropa,
  wine,
};

export type SamplePhotoName = keyof typeof SAMPLE_PHOTOS;
