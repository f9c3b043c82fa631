interface EnglishPlural {
  one: string;
  other: string;
}

type ArabicPlural = Record<
  'zero' | 'one' | 'two' | 'few' | 'many' | 'other',
  string
>;

/** The Arabic twin of a set of English strings: the same keys, and all six plural forms. */
export type InArabic<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string
    ? string
    : Strings[Key] extends EnglishPlural
      ? ArabicPlural
      : InArabic<Strings[Key]>;
};

type PlaceholderIn<Entry> = Entry extends EnglishPlural
  ? 'count' | PlaceholderIn<Entry['other']>
  : Entry extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | PlaceholderIn<Rest>
    : never;

type Leaf<Strings, Prefix extends string = ''> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | EnglishPlural
    ? { path: `${Prefix}${Key}`; placeholder: PlaceholderIn<Strings[Key]> }
    : Leaf<Strings[Key], `${Prefix}${Key}.`>;
}[keyof Strings & string];

type ByPath<Entry> = {
  [
    Each in Entry as Each extends { path: infer Path extends string }
      ? Path
      : never
  ]: Each extends { placeholder: infer Name } ? Name : never;
};

/** From each string's dotted path to the names of its placeholders. */
export type Catalogue<Strings> = ByPath<Leaf<Strings>>;

/** Looks a string up. A missing key, or a missing value for a placeholder, is a type error. */
export type Translate<Keys> = <Key extends keyof Keys & string>(
  key: Key,
  ...values: [Keys[Key]] extends [never]
    ? []
    : [Record<Keys[Key] & string, string | number>]
) => string;
