import { createInstance, type i18n, type PostProcessorModule } from 'i18next';

import * as bike from './messages/bike';
import * as bus from './messages/bus';
import * as common from './messages/common';
import * as departures from './messages/departures';
import * as feedback from './messages/feedback';
import * as location from './messages/location';
import * as map from './messages/map';
import * as search from './messages/search';
import * as settings from './messages/settings';
import * as timetable from './messages/timetable';
import * as tram from './messages/tram';
import * as welcome from './messages/welcome';
import * as widgets from './messages/widgets';

export type Language = 'en' | 'es';

/** Each module types its Spanish as `typeof en`, so a missing translation fails the type check. */
const MESSAGE_MODULES = {
  bike,
  bus,
  common,
  departures,
  feedback,
  location,
  map,
  search,
  settings,
  timetable,
  tram,
  welcome,
  widgets,
};

type Messages = { [Name in keyof typeof MESSAGE_MODULES]: (typeof MESSAGE_MODULES)[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** One o'clock is singular: "a la 01:15", but "a las 02:15". */
const SPANISH_HOUR_ARTICLE: PostProcessorModule = {
  type: 'postProcessor',
  name: 'spanishHourArticle',
  process: (text) => text.replace(/\blas (?=~?01:)/g, 'la '),
};

function createI18n(language: Language): i18n {
  const translation = Object.fromEntries(
    Object.entries(MESSAGE_MODULES).map(([name, messages]) => [name, messages[language]]),
  );
  const instance = createInstance().use(SPANISH_HOUR_ARTICLE);
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    postProcess: language === 'es' && SPANISH_HOUR_ARTICLE.name,
    // React renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

const instances: Partial<Record<Language, i18n>> = {};

export function getI18n(language: Language): i18n {
  instances[language] ??= createI18n(language);
  return instances[language];
}

/** Speakers of Spain's other languages (Aragonese, Catalan, Basque, Galician) also read Spanish. */
const SPANISH_LOCALE_PATTERN = /^(es|an|ca|eu|gl)\b/;
const systemLanguage = SPANISH_LOCALE_PATTERN.test(Intl.DateTimeFormat().resolvedOptions().locale)
  ? 'es'
  : 'en';

export function resolveLanguage(setting: Language | 'system'): Language {
  return setting === 'system' ? systemLanguage : setting;
}
