import { countNumberWords } from '../addresses/phoneNumber';
import { fold, tidy } from '../matching/fold';
import { findPeople, hasWholeWords, type Person, type PhoneBook } from './phoneBook';

const MAX_ADDRESS_WORDS = 8;
const ADDRESS_END = /[,:，：]/;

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
  const rest = text.slice(address.length);
  const message = ADDRESS_END.test(rest.charAt(0)) ? rest.slice(1) : rest;
  return { address: address.trim(), message: message.trim() };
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
  const [firstWord = ''] = beginningsOf(text.split(ADDRESS_END, 1).join());
  let address = firstWord;
  let people = findPeople(book, firstWord);
  for (const words of beginningsOf(text).slice(1)) {
    const beginning = ADDRESS_END.test(words.slice(-1)) ? words.slice(0, -1) : words;
    const [folded, written] = [fold(beginning), tidy(beginning)];
    // An emoji, or what follows a comma, is the message unless the name is saved just so.
    const addsWord = folded !== fold(address) && !ADDRESS_END.test(beginning);
    const named = (people.length > 0 ? people : findPeople(book, beginning)).filter(
      (person) => hasWholeWords(person, folded) && (addsWord || tidy(person.name) === written),
    );
    if (named.length === 0) continue;
    address = beginning;
    people = named;
  }
  return { ...cutAfter(address, text), people };
}
