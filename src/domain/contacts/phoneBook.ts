import { uniq } from 'es-toolkit/array/uniq';
import { uniqWith } from 'es-toolkit/array/uniqWith';
import { once } from 'es-toolkit/function/once';
import { isSameNumber } from '../addresses/phoneNumber';
import { compact, wordsOf } from '../matching/fold';
import type { Contact, ContactNumber } from './facts';

/** Everything saved under one name. Each account on a phone may hold its own copy of a person. */
export interface Person {
  readonly name: string;
  readonly foldedName: string;
  /** The name from each of its words on, without spaces, so that `obrien` finds Sean O'Brien. */
  readonly keys: readonly string[];
  /** Comparing numbers is costly, so it waits until the person is found. */
  readonly recipients: () => readonly Recipient[];
}

export interface Recipient extends ContactNumber {
  readonly name: string;
  /** The name, and the label too where the person has several numbers. */
  readonly title: string;
}

/** People in alphabetical order, filed under the first letter of each word of their names. */
export type PhoneBook = ReadonlyMap<string, readonly Person[]>;

function toRecipients(name: string, numbers: readonly ContactNumber[]): Recipient[] {
  const usable = numbers.filter(({ number }) => number.trim() !== '');
  const distinct = uniqWith(usable, (a, b) => isSameNumber(a.number, b.number));
  return distinct.map(({ label, number }) => {
    const title = label && distinct.length > 1 ? `${name} ${compact(label)}` : name;
    return { name, title, label, number };
  });
}

function peopleOf(contacts: readonly Contact[]): Person[] {
  const numbersByName = new Map<string, ContactNumber[]>();
  for (const { name, numbers } of contacts) {
    numbersByName.set(name, [...(numbersByName.get(name) ?? []), ...numbers]);
  }
  return Array.from(numbersByName, ([name, numbers]) => {
    const words = wordsOf(name);
    const keys = words.map((_, first) => words.slice(first).join(''));
    const recipients = once(() => toRecipients(name, numbers));
    return { name, recipients, keys, foldedName: words.join(' ') };
  }).sort((a, b) => Number(a.foldedName > b.foldedName) - Number(a.foldedName < b.foldedName));
}

export function toPhoneBook(contacts: readonly Contact[]): PhoneBook {
  const book = new Map<string, Person[]>();
  for (const person of peopleOf(contacts)) {
    for (const letter of uniq(person.keys.map((key) => key.charAt(0)))) {
      const page = book.get(letter) ?? [];
      page.push(person);
      book.set(letter, page);
    }
  }
  // Contacts with no name.
  book.delete('');
  return book;
}

/** Each word must begin a word of its own. Longer words choose first, as they fit fewer. */
function fits(person: Person, longestFirst: readonly string[]): boolean {
  const taken: number[] = [];
  return longestFirst.every((word) => {
    const at = person.keys.findIndex(
      (key, index) => key.startsWith(word) && !taken.includes(index),
    );
    taken.push(at);
    return at >= 0;
  });
}

/**
 * Everyone whose words begin with those typed, in any order; names that begin so come first. There
 * are no slips or scattered letters, since a wrong guess rings someone. A whole name rules out those
 * that only begin alike: `ann` is Ann rather than Anna, but may still be Ann Lee.
 */
export function findPeople(book: PhoneBook, text: string): readonly Person[] {
  const words = wordsOf(text);
  const folded = words.join(' ');
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  const leading: Person[] = [];
  const others: Person[] = [];
  for (const person of book.get(folded.charAt(0)) ?? []) {
    if (person.foldedName.startsWith(folded)) leading.push(person);
    else if (fits(person, longestFirst)) others.push(person);
  }
  const people = leading.concat(others);
  const isWholeName = leading[0]?.foldedName === folded;
  return isWholeName ? people.filter((person) => hasWholeWords(person, folded)) : people;
}

export function hasWholeWords(person: Person, foldedWords: string): boolean {
  return ` ${person.foldedName} `.includes(` ${foldedWords} `);
}

export function recipientsOf(people: readonly Person[]): Recipient[] {
  return people.flatMap((person) => person.recipients());
}

/** A last word that is no part of the name may say which number is meant: `alex work`. */
export function findRecipients(book: PhoneBook, text: string): Recipient[] {
  const people = findPeople(book, text);
  if (people.length > 0) return recipientsOf(people);
  const words = wordsOf(text);
  return recipientsOf(findPeople(book, words.slice(0, -1).join(' '))).filter(
    ({ label }) => label !== null && compact(label) === words.at(-1),
  );
}
