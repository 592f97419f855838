import type { Locator, Page } from '@playwright/test';

/** The Prompt screen, as a person uses it. */
export class Prompt {
  readonly input: Locator;
  readonly output: Locator;

  constructor(
    private readonly page: Page,
    private readonly settle: () => Promise<void>,
  ) {
    this.input = page.getByTestId('prompt');
    this.output = page.getByTestId('output');
  }

  /** Replaces the line. */
  async type(text: string): Promise<void> {
    await this.input.fill(text);
  }

  /** Enters each line in turn, and waits for the phone after each. */
  async run(...lines: string[]): Promise<void> {
    for (const line of lines) {
      await this.type(line);
      await this.input.press('Enter');
      await this.settle();
    }
  }

  /** Row 0 is the one that Enter runs. */
  suggestion(index = 0): Locator {
    return this.page.getByTestId(`suggestion-${index}`);
  }

  pin(index: number): Locator {
    return this.page.getByTestId(`pin-${index}`);
  }
}
