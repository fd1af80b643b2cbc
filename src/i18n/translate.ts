import { I18n } from 'i18n-js';

import { en } from './en';

type Catalogue = typeof en;

export type MessageKey = {
  [Group in keyof Catalogue]: `${Group}.${keyof Catalogue[Group] & string}`;
}[keyof Catalogue];

type Message<Key> = Key extends `${infer Group extends keyof Catalogue}.${infer Name}`
  ? Catalogue[Group][Name & keyof Catalogue[Group]]
  : never;

type Placeholder<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

type MessageArguments<Key> = [Placeholder<Message<Key>>] extends [never]
  ? []
  : [values: Record<Placeholder<Message<Key>>, string | number>];

const i18n = new I18n({ en });

/** Returns the message for `key`. The compiler checks the key and its placeholders. */
export function t<Key extends MessageKey>(key: Key, ...[values]: MessageArguments<Key>): string {
  return i18n.t(key, values);
}

/** Joins the parts that are present with `separator`. */
export function joinText(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
