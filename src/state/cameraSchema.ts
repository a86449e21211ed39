import { z } from "zod";

/** The main map's last camera, restored at launch. The default shows Europe and Africa. */
export const cameraSchema = z.object({
  center: z
    .object({ latitude: z.number(), longitude: z.number() })
    .catch({ latitude: 36, longitude: 10 }),
  zoom: z.number().catch(2.3),
});

export type CameraState = z.infer<typeof cameraSchema>;
