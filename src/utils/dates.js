import { format } from 'date-fns/format';

export const dateAndTime = (time) => format(time, 'd MMM yyyy, p');

export const timeZoneAt = (time) => `${Intl.DateTimeFormat().resolvedOptions().timeZone} (UTC${format(time, 'xxx')})`;
