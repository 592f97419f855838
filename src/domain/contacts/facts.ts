export interface ContactNumber {
  /** Such as "mobile" or "work". */
  readonly label: string | null;
  /** As the user saved it, with any spaces, dashes and brackets. */
  readonly number: string;
}

export interface Contact {
  readonly id: string;
  readonly name: string;
  readonly numbers: readonly ContactNumber[];
}
