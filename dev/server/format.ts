import { UTCDate } from '@date-fns/utc';
import { formatISO } from 'date-fns/formatISO';

import type { Timestamp } from '@/core/time';

/** ISO 8601 in UTC without milliseconds, as both providers write instants. */
export const formatInstant = (time: Timestamp) => formatISO(new UTCDate(time));
