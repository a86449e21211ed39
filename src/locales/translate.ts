import { I18n } from "i18n-js";

import { en } from "./en";

interface PluralMessage {
  one: string;
  other: string;
}

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

/** Returns the user text at `key`, with `%{name}` replaced. `values.count` selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
