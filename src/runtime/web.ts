import { checkTemplate, searchUrl } from '../domain/addresses/searchEngines';
import type { Result } from '../domain/result';
import { handOver } from './apps/handOver';
import type { Launcher } from './core/context';
import { changeSetting, settingOf } from './settings';

export function openUrl(launcher: Launcher, uri: string): Result {
  return handOver(launcher, 'browsers', { action: 'android.intent.action.VIEW', uri });
}

export function searchWeb(launcher: Launcher, text: string): Result {
  return openUrl(launcher, searchUrl(settingOf(launcher, 'searchTemplate'), text));
}

export function setSearchTemplate(launcher: Launcher, text: string): Result {
  const template = checkTemplate(text);
  return template.ok ? changeSetting(launcher, 'searchTemplate', template.value) : template;
}
