import type { User } from '../support/user';
import { marksIn } from './model/digest';

/** Reads the database file as it is on the phone, whether or not the launcher is running. */
export class Disk {
  private commitCount = 0;
  private readonly answers = new Map();
  private lastHeld = { fingerprint: '', ids: [], idByMark: new Map<string, number>() };

  constructor(private readonly inspect: User['phone']['inspect']) {}

  /** The same array until the next commit. */
  rows(query: string) {
    const commitCount = this.inspect.callCount('database.commit');
    if (commitCount !== this.commitCount) this.answers.clear();
    this.commitCount = commitCount;
    if (!this.answers.has(query)) this.answers.set(query, this.inspect.rows(query));
    return this.answers.get(query);
  }

  /** The held items' ids, oldest first, and the item that has each line. */
  held() {
    const fingerprint = JSON.stringify(
      this.rows('SELECT count(*), sum(id), sum(lastPostedAtMs) FROM held'),
    );
    if (fingerprint !== this.lastHeld.fingerprint) {
      const rows = this.rows(`SELECT id, body -> 'lines' AS lines FROM held ORDER BY id`);
      const marks = rows.flatMap(({ id, lines }) => marksIn(lines).map((mark) => [mark, id]));
      this.lastHeld = { fingerprint, ids: rows.map(({ id }) => id), idByMark: new Map(marks) };
    }
    return this.lastHeld;
  }

  records(collection: string) {
    const rows = this.rows(`SELECT id, json FROM records WHERE collection = '${collection}'`);
    return new Map(rows.map(({ id, json }) => [id, JSON.parse(json)]));
  }

  value(id: string) {
    const [row] = this.rows(
      `SELECT json FROM records WHERE collection = 'values' AND id = '${id}'`,
    );
    return row && JSON.parse(row.json);
  }
}
