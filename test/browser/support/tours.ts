import type { Locator } from '@playwright/test';
import { MINUTE_MS } from '../../../src/domain/time/units';
import type { Phone } from './phone';
import type { Prompt } from './prompt';
import { longPress } from './touch';

export interface Guide {
  readonly phone: Phone;
  readonly prompt: Prompt;
  readonly launcher: Locator;
  /** Presses, in turn, the controls whose names start so. */
  readonly tap: (...names: string[]) => Promise<void>;
  /** Stops at a screen, which must show these words. */
  readonly see: (words: string) => Promise<void>;
}

const INSTAGRAM = 'com.instagram.android';
const LONG = {
  packageName: 'org.example.rail',
  label: 'Verkehrsverbundfahrplanauskunft und Tickets',
};
const HEBREW = { packageName: 'org.example.bank', label: 'בנק הפועלים' };
const GRANTED = ['post', 'alarms', 'usage', 'listener', 'accessibility'] as const;

async function moveIn({ phone, prompt }: Guide): Promise<void> {
  await phone.reset({ now: '2027-03-01T09:00', pro: true, granted: GRANTED });
  await phone.install({ ...LONG, profile: 'work' });
  await phone.install(HEBREW);
  await prompt.run(
    `pin calendar, maps, whatsapp, verkehr, ${HEBREW.label}, camera, phone, spotify`,
    `group fun reddit, tiktok, ${HEBREW.label}`,
  );
}

/** Each path starts at Settings, and is pairs of a control and the words that it leads to. */
async function browse(guide: Guide, ...paths: Record<string, string>[]): Promise<void> {
  for (const path of paths) {
    await guide.phone.home();
    await guide.prompt.run('settings');
    for (const [control, words] of Object.entries(path)) {
      await guide.tap(...control.split(' > '));
      await guide.see(words);
    }
  }
}

/** Between them they reach every screen, on a phone with a very long label and a Hebrew one. */
export const TOURS: Record<string, (guide: Guide) => Promise<void>> = {
  async 'the first run'({ phone, prompt, tap, see }) {
    await see('on purpose');
    await tap('set as home');
    await see('usage access');
    await tap('accessibility');
    await see('what is read');
    await tap('decline', 'a switch is greyed out');
    await see('open app info');
    await tap('back', 'next');
    await see('a quieter phone');
    await tap('not now');
    await see('mic');
    await prompt.run('stats', 'focus 25');
    await see('grant usage access');
    await tap('Pro feature');
    await see('buy Pro');
    await phone.home();
    await prompt.run('settings');
    await see('pinned apps');
    await tap('notification digest');
    await see('held now');
    await tap('held now');
    await see('nothing held');
  },

  async 'the prompt'(guide) {
    const { phone, prompt, launcher, see } = guide;
    await moveIn(guide);
    for (const app of [INSTAGRAM, HEBREW.packageName, 'com.whatsapp', INSTAGRAM]) {
      await phone.open(app);
      await phone.advance(14 * MINUTE_MS);
    }
    await phone.home();
    await prompt.run(`block ${HEBREW.label} 2h`);
    await see('blocked until');
    await phone.home();
    await see('2h left');
    for (const [typed, words] of Object.entries({ s: 'search', verk: 'Verkehr', '12*3': '36' })) {
      await prompt.type(typed);
      await see(words);
    }
    await prompt.type('');
    await longPress(prompt.pin(3));
    await see('uninstall');
    const replies = {
      help: 'blocking',
      'help limit': 'example',
      apps: 'Gmail',
      week: '█',
      stats: '2 opens',
    };
    for (const [line, words] of Object.entries(replies)) {
      await prompt.run('clear', line);
      await see(words);
    }
    await launcher.page().getByRole('button', { name: 'Put the keyboard away' }).click();
    await see('Instagram');
  },

  async 'the overlays'(guide) {
    const { phone, prompt, tap, see } = guide;
    await moveIn(guide);
    await prompt.run('pause verkehr 30', 'verkehr');
    await see('Open anyway');
    await tap('Cancel');
    await prompt.run('insta 10m');
    await phone.advance(10 * MINUTE_MS);
    await see('10m up');
    await tap('Close');
    const blocks = {
      'daily limit reached': ['limit insta 5m', 'insta'],
      'block, ': ['block reddit 90m', 'reddit'],
      Cancel: ['unblock reddit'],
      'schedule, ': ['schedule tiktok 8-17', 'tiktok'],
      'detox, ': ['detox add fun', 'detox 30d', 'yes', HEBREW.label],
      'focus, ': ['focus 25', 'spotify'],
    };
    for (const [words, lines] of Object.entries(blocks)) {
      await prompt.run(...lines);
      await see(words);
      await phone.back();
    }
  },

  async 'the digest'(guide) {
    const { phone, prompt, tap, see } = guide;
    await moveIn(guide);
    await prompt.run('digest add 18:00');
    await phone.shade.notifyAll([
      { packageName: INSTAGRAM, title: 'Ann', text: 'liked your photo' },
      { packageName: INSTAGRAM, title: LONG.label, text: `https://example.org/${'a'.repeat(60)}` },
      { packageName: HEBREW.packageName, title: 'הודעה חדשה', text: 'יש לך 2 הודעות חדשות.' },
    ]);
    await prompt.run('digest');
    await see('Clear all');
    await tap('Clear all');
    await see('undo');
    await tap('undo');
    await browse(guide, {
      'notification digest': '18:00',
      'add a time': 'Every day',
      save: 'not a time of day',
      'back > allowed apps': 'come at once',
      'back > silence an app': 'Choose Silent',
      'back > add words': 'Commas',
    });
  },

  async 'the settings of the home screen'(guide) {
    await moveIn(guide);
    await guide.prompt.run('alias bahn verkehr');
    await browse(
      guide,
      { 'pinned apps': 'one tap away' },
      { 'swipe-up app': 'find an app' },
      { theme: 'amber' },
      { 'text size': 'largest' },
      { aliases: 'bahn', bahn: 'One word' },
      { groups: 'Reddit', fun: 'done' },
      { 'hidden apps': 'not suggested' },
      { 'added shortcuts': 'no added shortcuts' },
      { 'search engine': 'custom', custom: 'address' },
    );
  },

  async 'the settings of blocking and the phone'(guide) {
    await moveIn(guide);
    await guide.prompt.run('pause verkehr 5', 'schedule fun 22-7 weekdays', 'limit insta 30m');
    await browse(
      guide,
      { 'launch pauses': '5 seconds' },
      { Pro: 'manage or cancel' },
      { schedules: 'weekdays', 'add a schedule': 'or a group', fun: 'monday', next: 'hours' },
      { 'daily limits': 'a day', Instagram: 'each day' },
      { 'detox apps': 'for a week' },
      { permissions: 'home app' },
      { 'your data': 'export' },
    );
  },
};
