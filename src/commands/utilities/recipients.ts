import { isPhoneNumber } from '../../domain/addresses/phoneNumber';
import { splitAtName, splitAtNumber } from '../../domain/contacts/addressedText';
import {
  findRecipients,
  type PhoneBook,
  type Recipient,
  recipientsOf,
} from '../../domain/contacts/phoneBook';
import type { Launcher } from '../../runtime/core/context';
import { isWorking, permissionLine } from '../../runtime/permissions';
import { contactsOf } from '../../runtime/utilities/contacts';
import { MAX_SUGGESTIONS } from '../line/suggestion';
import { MISMATCH, type Param, type Reading, refused, type Value, value } from '../params/param';

export type Destination =
  | { readonly number: string; readonly message: string }
  /** Enter came before the contacts did. */
  | { readonly unreadText: string };

export const callee: Param<Destination> = {
  usage: '<name|number>',
  maxWords: 12,
  read(launcher, text) {
    if (isPhoneNumber(text)) return destination(text, text);
    return lookUp(launcher, text, (book) =>
      oneOf(findRecipients(book, text), text, ({ title, number }) => destination(title, number)),
    );
  },
  complete(launcher, text) {
    const book = bookAtHand(launcher);
    return book
      ? findRecipients(book, text)
          .slice(0, MAX_SUGGESTIONS)
          .map(({ title }) => title)
      : [];
  },
};

export const addressedMessage: Param<Destination> = {
  usage: '<name|number> [text]',
  maxWords: Infinity,
  read(launcher, text) {
    const toNumber = splitAtNumber(text);
    if (toNumber) return destination(toNumber.address, toNumber.address, toNumber.message);
    return lookUp(launcher, text, (book) => {
      const { people, address, message } = splitAtName(book, text);
      if (!address) return MISMATCH;
      return oneOf(recipientsOf(people), address, ({ name, number }) =>
        destination(name, number, message),
      );
    });
  },
  complete(launcher, text) {
    const book = bookAtHand(launcher);
    if (!book) return [];
    const { people, message } = splitAtName(book, text);
    return people.slice(0, MAX_SUGGESTIONS).map(({ name }) => withMessage(name, message));
  },
};

function withMessage(name: string, message: string): string {
  return message ? `${name}: ${message}` : name;
}

function destination(name: string, number: string, message = ''): Value<Destination> {
  return value({ number, message }, withMessage(name, message));
}

function bookAtHand(launcher: Launcher): PhoneBook | null {
  const book = isWorking(launcher, 'contacts') ? contactsOf(launcher).book : null;
  return book?.ok ? book.value : null;
}

function lookUp(
  launcher: Launcher,
  text: string,
  read: (book: PhoneBook) => Reading<Destination>,
): Reading<Destination> {
  if (!isWorking(launcher, 'contacts')) return refused(permissionLine(launcher, 'contacts'));
  const { book } = contactsOf(launcher);
  if (!book) return value({ unreadText: text }, text);
  return book.ok ? read(book.value) : refused(book.reason);
}

function oneOf(
  recipients: readonly Recipient[],
  typedName: string,
  valueOf: (recipient: Recipient) => Value<Destination>,
): Reading<Destination> {
  const [first, second] = recipients;
  if (!first) return refused(`no contact: ${typedName}`);
  if (!second) return valueOf(first);
  const options = recipients.map((recipient) => ({
    text: [recipient.name, recipient.label, recipient.number].filter(Boolean).join(' '),
    read: () => valueOf(recipient),
  }));
  return { kind: 'ambiguous', options };
}
