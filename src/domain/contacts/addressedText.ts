import { countNumberWords } from '../addresses/phoneNumber';
import { fold, tidy } from '../matching/fold';
import { findPeople, hasWholeWords, type Person, type PhoneBook } from './phoneBook';

const MAX_ADDRESS_WORDS = 8;

/** A line such as "anna see you at 8": whom it is for, and the message exactly as typed. */
interface AddressedText {
  readonly address: string;
  readonly message: string;
}

/** The text up to the end of its first word, of its second, and so on. */
function beginningsOf(text: string): string[] {
  return Array.from(text.matchAll(/\S+/g))
    .slice(0, MAX_ADDRESS_WORDS)
    .map((word) => text.slice(0, word.index + word[0].length));
}

function cutAfter(address: string, text: string): AddressedText {
  const message = text
    .slice(address.length)
    .replace(/^[,:，：]/, '')
    .trim();
  return { address: address.trim(), message };
}

export function splitAtNumber(text: string): AddressedText | null {
  const count = countNumberWords(text.trim().split(/\s+/, MAX_ADDRESS_WORDS));
  const number = beginningsOf(text)[count - 1];
  return number ? cutAfter(number.replace(/[,:]$/, ''), text) : null;
}

/**
 * The first word may be the start of a name. Later ones join it only as whole words of that name,
 * and never past a comma or colon, so "anna be there soon" is not taken for Anna Berg.
 */
export function splitAtName(
  book: PhoneBook,
  text: string,
): AddressedText & { readonly people: readonly Person[] } {
  const [firstWord = '', ...longer] = beginningsOf(text.replace(/[,:，：].*/s, ''));
  let address = firstWord;
  let people = findPeople(book, firstWord);
  for (const beginning of longer) {
    const folded = fold(beginning);
    // An emoji adds no word, and belongs to the message unless the name is saved with it.
    const addsWord = folded !== fold(address);
    const named = people.filter((person) =>
      addsWord ? hasWholeWords(person, folded) : tidy(person.name) === tidy(beginning),
    );
    if (named.length === 0) continue;
    address = beginning;
    people = named;
  }
  return { ...cutAfter(address, text), people };
}
