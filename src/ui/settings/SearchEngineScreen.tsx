import { type ReactNode, useState } from 'react';
import { SEARCH_ENGINES } from '../../domain/addresses/searchEngines';
import { settingOf } from '../../runtime/settings';
import { setSearchTemplate } from '../../runtime/web';
import { RadioRows } from '../kit/Choices';
import { FieldPage } from '../kit/FieldPage';
import { Page } from '../kit/Page';
import { showToast, toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';

const CUSTOM = 'custom';

export function engineNameOf(template: string): string {
  return SEARCH_ENGINES.find((engine) => engine.template === template)?.name ?? CUSTOM;
}

export function SearchEngineScreen(): ReactNode {
  const launcher = useLauncher();
  const [isEditing, setIsEditing] = useState(false);
  const template = settingOf(launcher, 'searchTemplate');
  const custom = engineNameOf(template) === CUSTOM ? template : undefined;
  const apply = (next: string): boolean => toastIfRefused(setSearchTemplate(launcher, next));

  function choose(name: string): void {
    const preset = SEARCH_ENGINES.find((engine) => engine.name === name);
    if (!preset) return setIsEditing(true);
    if (apply(preset.template) && custom) {
      showToast('custom address replaced', { label: 'undo', run: () => apply(custom) });
    }
  }

  if (isEditing) {
    return (
      <FieldPage
        title="custom engine"
        label="address"
        inputMode="url"
        placeholder="https://example.org/?q=%s"
        note="Put %s where the search text goes."
        initial={custom}
        onSubmit={(typed) => setSearchTemplate(launcher, typed)}
        onClose={() => setIsEditing(false)}
      />
    );
  }
  return (
    <Page title="search engine">
      <RadioRows
        label="search engine"
        options={[
          ...SEARCH_ENGINES.map(({ name }) => ({ value: name, label: name })),
          { value: CUSTOM, label: CUSTOM, detail: custom },
        ]}
        value={engineNameOf(template)}
        onChange={choose}
      />
    </Page>
  );
}
