import type {Language} from '@dinavaravu/domain';

type DateLocale = {
  months: string[];
  shortMonths: string[];
  /** Index 0 is Sunday. */
  weekdays: string[];
  shortWeekdays: string[];
  narrowWeekdays: string[];
  justNow: string;
  formatClockTime(clockTime: string, hourOfDay: number): string;
  formatMinutesAgo(minuteCount: number): string;
  formatHoursAgo(hourCount: number): string;
  formatDaysAgo(dayCount: number): string;
};

function getTamilDayPeriod(hourOfDay: number): string {
  if (hourOfDay < 4 || hourOfDay >= 20) {
    return 'இரவு';
  }
  if (hourOfDay < 12) {
    return 'காலை';
  }
  return hourOfDay < 16 ? 'மதியம்' : 'மாலை';
}

const TAMIL_WEEKDAYS = 'ஞாயிறு திங்கள் செவ்வாய் புதன் வியாழன் வெள்ளி சனி'.split(' ');

export const DATE_LOCALES: Record<Language, DateLocale> = {
  en: {
    months:
      'January February March April May June July August September October November December'.split(
        ' ',
      ),
    shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(
      ' ',
    ),
    shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    narrowWeekdays: 'S M T W T F S'.split(' '),
    justNow: 'just now',
    formatClockTime: (clockTime, hourOfDay) =>
      `${clockTime} ${hourOfDay < 12 ? 'am' : 'pm'}`,
    formatMinutesAgo: minuteCount => `${minuteCount} min ago`,
    formatHoursAgo: hourCount => `${hourCount} h ago`,
    formatDaysAgo: dayCount =>
      `${dayCount} ${dayCount === 1 ? 'day' : 'days'} ago`,
  },
  ta: {
    months:
      'ஜனவரி பிப்ரவரி மார்ச் ஏப்ரல் மே ஜூன் ஜூலை ஆகஸ்ட் செப்டம்பர் அக்டோபர் நவம்பர் டிசம்பர்'.split(
        ' ',
      ),
    shortMonths: 'ஜன பிப் மார்ச் ஏப் மே ஜூன் ஜூலை ஆக செப் அக் நவ டிச'.split(' '),
    weekdays: TAMIL_WEEKDAYS,
    shortWeekdays: TAMIL_WEEKDAYS,
    narrowWeekdays: 'ஞா தி செ பு வி வெ ச'.split(' '),
    justNow: 'இப்போது',
    formatClockTime: (clockTime, hourOfDay) =>
      `${getTamilDayPeriod(hourOfDay)} ${clockTime}`,
    formatMinutesAgo: minuteCount => `${minuteCount} நிமிடம் முன்`,
    formatHoursAgo: hourCount => `${hourCount} மணி நேரம் முன்`,
    formatDaysAgo: dayCount => `${dayCount} நாள் முன்`,
  },
};
