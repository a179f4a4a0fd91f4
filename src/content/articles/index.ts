/** One line per language. `require` defers evaluating a file until its language is read. */
export const ARTICLE_LOADERS: Partial<Record<string, () => unknown>> = {
  en: () => require('./en.json'),
  es: () => require('./es.json'),
  'pt-BR': () => require('./pt-BR.json'),
  de: () => require('./de.json'),
  nl: () => require('./nl.json'),
  fr: () => require('./fr.json'),
  it: () => require('./it.json'),
  ja: () => require('./ja.json'),
  'zh-Hans': () => require('./zh-Hans.json'),
  ko: () => require('./ko.json'),
  pl: () => require('./pl.json'),
};
