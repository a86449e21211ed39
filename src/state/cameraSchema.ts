import { z } from "zod";

/** The main map's last region, restored at launch. */
export const cameraSchema = z.object({
  region: z
    .object({
      latitude: z.number(),
      longitude: z.number(),
      latitudeDelta: z.number(),
      longitudeDelta: z.number(),
    })
    .nullable()
    .catch(null),
});

export type CameraState = z.infer<typeof cameraSchema>;
