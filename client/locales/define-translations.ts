interface TranslationTree {
  [key: string]: string | TranslationTree;
}

type SameKeys<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : SameKeys<Tree[Key]>;
};

interface Translations<English> {
  en: English;
  da: NoInfer<SameKeys<English>>;
}

/** Makes a key that is missing from, or exists only in, the Danish texts a type error. */
export function defineTranslations<const English extends TranslationTree>(
  translations: Translations<English>,
): Translations<English> {
  return translations;
}
