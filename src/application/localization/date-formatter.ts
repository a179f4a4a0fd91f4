import dayjs from 'dayjs';
import de from 'dayjs/locale/de';
import enGb from 'dayjs/locale/en-gb';
import es from 'dayjs/locale/es';
import fr from 'dayjs/locale/fr';
import it from 'dayjs/locale/it';
import ja from 'dayjs/locale/ja';
import ko from 'dayjs/locale/ko';
import nl from 'dayjs/locale/nl';
import pl from 'dayjs/locale/pl';
import ptBr from 'dayjs/locale/pt-br';
import zhCn from 'dayjs/locale/zh-cn';
import localizedFormat from 'dayjs/plugin/localizedFormat';

import type { Clock } from '@/application/ports/device';
import type { Language } from '@/domain/language';
import { getSiteTime } from '@/domain/site-time';

import type { Translate } from './create-i18n';

dayjs.extend(localizedFormat);

/** dayjs has no localized pattern for a weekday and date without the year. */
const CALENDARS: Record<Language, { locale: ILocale; dayPattern: string }> = {
  en: { locale: enGb, dayPattern: 'dddd D MMMM' },
  es: { locale: es, dayPattern: 'dddd, D [de] MMMM' },
  'pt-BR': { locale: ptBr, dayPattern: 'dddd, D [de] MMMM' },
  ko: { locale: ko, dayPattern: 'MMMM D일 dddd' },
  de: { locale: de, dayPattern: 'dddd, D. MMMM' },
  fr: { locale: fr, dayPattern: 'dddd D MMMM' },
  it: { locale: it, dayPattern: 'dddd D MMMM' },
  nl: { locale: nl, dayPattern: 'dddd D MMMM' },
  pl: { locale: pl, dayPattern: 'dddd, D MMMM' },
  ja: { locale: ja, dayPattern: 'M月D日 dddd' },
  'zh-Hans': { locale: zhCn, dayPattern: 'M月D日 dddd' },
};

/** Formats instants as the clock at the site showed them, whatever the device's time zone is. */
export function createDateFormatter(language: Language, t: Translate) {
  const { locale, dayPattern } = CALENDARS[language];

  function getLocalizedTime(epochMs: number, utcOffsetMin: number) {
    return getSiteTime(epochMs, utcOffsetMin).locale(locale);
  }

  function createPatternFormatter(pattern: string) {
    return (epochMs: number, utcOffsetMin: number) =>
      getLocalizedTime(epochMs, utcOffsetMin).format(pattern);
  }

  /** Today, Yesterday, Friday 8 January; 8 January 2026 in another year than the clock's. */
  function formatDayHeading(
    epochMs: number,
    utcOffsetMin: number,
    clock: Pick<Clock, 'getEpochMs' | 'getUtcOffsetMin'>,
  ): string {
    const siteTime = getLocalizedTime(epochMs, utcOffsetMin);
    const now = getLocalizedTime(clock.getEpochMs(), clock.getUtcOffsetMin());
    if (siteTime.isSame(now, 'day')) return t('today');
    if (siteTime.isSame(now.subtract(1, 'day'), 'day')) return t('yesterday');
    const heading = siteTime.format(siteTime.year() === now.year() ? dayPattern : 'LL');
    return heading.charAt(0).toUpperCase() + heading.slice(1);
  }

  /** UTC, UTC+05:30, UTC−03:00. */
  function formatUtcOffset(utcOffsetMin: number): string {
    if (utcOffsetMin === 0) return 'UTC';
    const magnitude = getLocalizedTime(0, Math.abs(utcOffsetMin)).format('HH:mm');
    return `UTC${utcOffsetMin > 0 ? '+' : '\u2212'}${magnitude}`;
  }

  return {
    /** 24-hour in every language, as in the auto-name: 09:15. */
    formatTime: createPatternFormatter('HH:mm'),
    /** 09:15:52. */
    formatTimeWithSeconds: createPatternFormatter('HH:mm:ss'),
    /** 8 January 2027. */
    formatDate: createPatternFormatter('LL'),
    /** 8 January 2027 09:15. */
    formatDateTime: createPatternFormatter('LL HH:mm'),
    formatDayHeading,
    formatUtcOffset,
  };
}
