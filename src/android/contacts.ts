import type * as ExpoContacts from 'expo-contacts';
import type { Contact } from '../domain/contacts/facts';

export async function readContacts(contacts: typeof ExpoContacts): Promise<readonly Contact[]> {
  const { FULL_NAME, COMPANY, PHONES } = contacts.ContactField;
  const records = await contacts.Contact.getAllDetails([FULL_NAME, COMPANY, PHONES] as const);
  return records.flatMap(({ id, fullName, company, phones }) => {
    // A dentist or a taxi is often saved with a company and no name.
    const name = fullName || company;
    const numbers = (phones ?? []).flatMap(({ label, number }) =>
      number ? { label: label || null, number } : [],
    );
    return name ? { id, name, numbers } : [];
  });
}
