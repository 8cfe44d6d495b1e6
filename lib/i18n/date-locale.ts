import type { Locale, LocalizeFnOptions } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';

import type { Language } from './languages';

/** Each field has the twelve names from January, separated by spaces. */
interface MonthNames {
  /** The MMM token. */
  abbreviated: string;
  /** The MMMM token: the form that accompanies a day. */
  wide: string;
  /** The LLLL token, where it differs from MMMM. */
  standalone?: string;
}

const MONTH_NAMES: Record<Language, MonthNames> = {
  en: {
    abbreviated: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    wide: 'January February March April May June July August September October November December',
  },
  de: {
    abbreviated: 'Jan. Feb. März Apr. Mai Juni Juli Aug. Sep. Okt. Nov. Dez.',
    wide: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
  },
  fr: {
    abbreviated: 'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.',
    wide: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  },
  es: {
    abbreviated: 'ene feb mar abr may jun jul ago sep oct nov dic',
    wide: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  },
  pt: {
    abbreviated: 'jan fev mar abr mai jun jul ago set out nov dez',
    wide: 'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  },
  it: {
    abbreviated: 'gen feb mar apr mag giu lug ago set ott nov dic',
    wide: 'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  },
  nl: {
    abbreviated: 'jan. feb. mrt. apr. mei jun. jul. aug. sep. okt. nov. dec.',
    wide: 'januari februari maart april mei juni juli augustus september oktober november december',
  },
  pl: {
    abbreviated: 'sty lut mar kwi maj cze lip sie wrz paź lis gru',
    wide: 'stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia',
    standalone:
      'styczeń luty marzec kwiecień maj czerwiec lipiec sierpień wrzesień październik listopad grudzień',
  },
  sv: {
    abbreviated: 'jan. feb. mars apr. maj juni juli aug. sep. okt. nov. dec.',
    wide: 'januari februari mars april maj juni juli augusti september oktober november december',
  },
  tr: {
    abbreviated: 'Oca Şub Mar Nis May Haz Tem Ağu Eyl Eki Kas Ara',
    wide: 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık',
  },
  ru: {
    abbreviated: 'янв. фев. мар. апр. мая июн. июл. авг. сент. окт. нояб. дек.',
    wide: 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
    standalone: 'январь февраль март апрель май июнь июль август сентябрь октябрь ноябрь декабрь',
  },
  ja: {
    abbreviated: '1月 2月 3月 4月 5月 6月 7月 8月 9月 10月 11月 12月',
    wide: '1月 2月 3月 4月 5月 6月 7月 8月 9月 10月 11月 12月',
  },
  ko: {
    abbreviated: '1월 2월 3월 4월 5월 6월 7월 8월 9월 10월 11월 12월',
    wide: '1월 2월 3월 4월 5월 6월 7월 8월 9월 10월 11월 12월',
  },
  'zh-Hans': {
    abbreviated: '1月 2月 3月 4月 5月 6月 7月 8月 9月 10月 11月 12月',
    wide: '一月 二月 三月 四月 五月 六月 七月 八月 九月 十月 十一月 十二月',
  },
};

/**
 * Returns a date-fns locale that translates only month names, because the full locales exceed the
 * bytecode budget. Weekdays, ordinals and day periods stay English: no date pattern may use them.
 */
export function createDateLocale(language: Language): Locale {
  const { abbreviated, wide, standalone = wide } = MONTH_NAMES[language];

  function getMonthName(month: number, options?: LocalizeFnOptions): string {
    const wideNames = options?.context === 'standalone' ? standalone : wide;
    const names = options?.width === 'wide' ? wideNames : abbreviated;
    return names.split(' ')[month] ?? '';
  }

  return { ...enUS, localize: { ...enUS.localize, month: getMonthName } };
}
