import * as en from '@/content/locales/en';

/** UI strings by language and namespace. Each locale directory lists its namespaces in index.ts. */
export const RESOURCES = { en };
