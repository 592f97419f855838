import type { ReactNode } from 'react';
import { changeSetting, settingOf } from '../../runtime/settings';
import { RadioRows } from '../kit/Choices';
import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Section } from '../kit/Section';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';

const MODES = [
  { value: 'dark', label: 'dark' },
  { value: 'light', label: 'light' },
  { value: 'system', label: 'follow system' },
] as const;

const SCHEMES = [
  { value: 'green', label: 'green' },
  { value: 'mono', label: 'mono' },
  { value: 'amber', label: 'amber' },
] as const;

const SIZES = (['small', 'medium', 'large', 'largest'] as const).map((size) => ({
  value: size,
  label: size,
}));

export function ThemeScreen(): ReactNode {
  const launcher = useLauncher();
  return (
    <Page title="theme">
      <Section title="mode" />
      <RadioRows
        label="mode"
        options={MODES}
        value={settingOf(launcher, 'theme')}
        onChange={(mode) => toastIfRefused(changeSetting(launcher, 'theme', mode))}
      />
      <Section title="scheme" />
      <RadioRows
        label="scheme"
        options={SCHEMES}
        value={settingOf(launcher, 'scheme')}
        onChange={(scheme) => toastIfRefused(changeSetting(launcher, 'scheme', scheme))}
      />
    </Page>
  );
}

export function TextSizeScreen(): ReactNode {
  const launcher = useLauncher();
  return (
    <Page title="text size">
      <RadioRows
        label="text size"
        options={SIZES}
        value={settingOf(launcher, 'textSize')}
        onChange={(size) => toastIfRefused(changeSetting(launcher, 'textSize', size))}
      />
      <Note>Android's font size applies too, up to twice the usual size in all.</Note>
    </Page>
  );
}
