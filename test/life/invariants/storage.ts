import { TITLES } from '../apps';
import type { Invariant } from './invariant';
import { MAX_HELD } from './notifications';

/** Schedules and limits are left out: there are as many as the user has made. */
const MAX_ROWS = {
  usageDays: 35,
  launchDays: 7,
  sessions: TITLES.length,
  restrictions: 60,
  values: 40,
};
const MAX_RECORD_BYTES = 4000;
const BYTES_PER_NOTIFICATION = 100;
const MAX_FILE_BYTES = 1_000_000;

export const storageStaysBounded: Invariant = (world, check) => {
  const { calendar, disk, history } = world;
  if (!history.called('database.commit')) return;
  // What was in the shade when holding began is noted one by one.
  const maxBytes = MAX_RECORD_BYTES + history.fullestShade * BYTES_PER_NOTIFICATION;
  const oversized = disk
    .rows(
      'SELECT collection, count(*) AS count, max(length(json)) AS bytes FROM records GROUP BY 1',
    )
    .filter(({ collection, count, bytes }) => count > MAX_ROWS[collection] || bytes > maxBytes);
  const [{ bytes }] = disk.rows(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  const heldCount = disk.held().ids.length;
  const isBounded = oversized.length === 0 && bytes <= MAX_FILE_BYTES && heldCount <= MAX_HELD;
  check('after a write', isBounded, { oversized, bytes, heldCount });
  if (heldCount === MAX_HELD) check('with 500 held', true);
  if (calendar.dayCount > MAX_ROWS.usageDays) check('after five weeks', true);
};
