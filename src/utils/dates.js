import { format } from 'date-fns/format';

export const dateAndTime = (time) => format(time, 'd MMM yyyy, HH:mm');

export const timeZoneAt = (time) => `${Intl.DateTimeFormat().resolvedOptions().timeZone} (UTC${format(time, 'xxx')})`;
