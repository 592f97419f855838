import { type PhoneBook, toPhoneBook } from '../../domain/contacts/phoneBook';
import { ok, type Result, refuse } from '../../domain/result';
import type { Launcher } from '../core/context';
import { recordFault } from '../core/faults';
import { derived } from '../core/memory';
import { arrivalCount } from '../screen/front';

interface ContactsRead {
  /** Null until `done`. */
  book: Result<PhoneBook> | null;
  readonly done: Promise<void>;
}

/**
 * Contacts are never stored. They are read when first asked for on each visit to the launcher,
 * since the user may have just edited them. Needs the contacts permission.
 */
export const contactsOf = derived(
  (launcher) => [arrivalCount(launcher)],
  (_, launcher): Readonly<ContactsRead> => {
    const read: ContactsRead = {
      book: null,
      done: readPhoneBook(launcher).then((book) => {
        read.book = book;
        launcher.changed();
      }),
    };
    return read;
  },
);

async function readPhoneBook(launcher: Launcher): Promise<Result<PhoneBook>> {
  try {
    return ok(toPhoneBook(await launcher.ports.device.contacts()));
  } catch (error) {
    recordFault(launcher, 'reading contacts', error);
    return refuse('cannot read contacts');
  }
}
