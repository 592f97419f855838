import type { Contact } from '../../../src/domain/contacts/facts';

const NUMBERS: Record<string, Record<string, string>> = {
  Alex: { mobile: '(202) 555-0101', work: '202-555-0102' },
  Anna: { mobile: '+1 202 555 0103' },
  Dad: { mobile: '202-555-0104' },
  Dentist: { work: '(202) 555-0105' },
  José: { mobile: '+1 202-555-0106' },
  Landlord: { mobile: '202.555.0107' },
  Mum: { mobile: '+1 202 555 0108' },
  'Sam Gym': { mobile: '202-555-0109' },
  'Sam Office': { work: '202-555-0110' },
  Zoë: { mobile: '2025550111' },
};

export const SAMPLE_CONTACTS: readonly Contact[] = Object.entries(NUMBERS).map(
  ([name, numbers], index) => ({
    id: String(index + 1),
    name,
    numbers: Object.entries(numbers).map(([label, number]) => ({ label, number })),
  }),
);
