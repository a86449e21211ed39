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
const numberFormat = new Intl.NumberFormat("en-GB");

// One pass, unlike the library's default, so that a "%{name}" in the user's own text stays text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
    const value: unknown = values[name];
    return typeof value === "number" ? numberFormat.format(value) : String(value);
  });

/** Returns the user text at `key`, with `%{name}` replaced. `values.count` selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
