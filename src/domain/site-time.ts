import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/**
 * The clock time at a site, whatever the device's time zone is. Shifts in UTC mode: dayjs's
 * utcOffset() reads values up to 16 as hours and is off by an hour around the device's own daylight
 * saving transitions.
 */
export function getSiteTime(epochMs: number, utcOffsetMin: number): Dayjs {
  return dayjs.utc(epochMs).add(utcOffsetMin, 'minute');
}
