import { z } from "zod";

/** The place sheet's unsaved values, which survive the app being killed. */
export const draftSchema = z.object({});

export type DraftState = z.infer<typeof draftSchema>;
