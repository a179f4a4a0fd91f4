import * as de from '@/content/locales/de';
import * as en from '@/content/locales/en';
import * as es from '@/content/locales/es';
import * as fr from '@/content/locales/fr';
import * as it from '@/content/locales/it';
import * as ja from '@/content/locales/ja';
import * as ko from '@/content/locales/ko';
import * as nl from '@/content/locales/nl';
import * as pl from '@/content/locales/pl';
import * as ptBR from '@/content/locales/pt-BR';
import * as zhHans from '@/content/locales/zh-Hans';

/** UI strings by language and namespace. Each locale directory lists its namespaces in index.ts. */
export const RESOURCES = { en, es, 'pt-BR': ptBR, de, nl, fr, it, ja, 'zh-Hans': zhHans, ko, pl };
