import { z } from "zod";

import { countCodePoints, removeUnstorableCharacters } from "@/lib/text";
import { translate } from "@/locales/translate";

export const MAX_MESSAGE_LENGTH = 5000;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

export const supportFormSchema = z.object({
  message: z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .min(1, translate("support.messageRequired"))
    .refine(
      (message) => countCodePoints(message) <= MAX_MESSAGE_LENGTH,
      translate("support.messageTooLong", { limit: MAX_MESSAGE_LENGTH.toLocaleString("en-GB") }),
    ),
  email: z
    .string()
    .trim()
    .refine(
      (email) => email === "" || emailSchema.safeParse(email).success,
      translate("support.emailInvalid"),
    ),
});

export type SupportFormValues = z.infer<typeof supportFormSchema>;
