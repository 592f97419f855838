import { checkTemplate, searchUrl } from '../domain/addresses/searchEngines';
import { DONE, type Result, refuse } from '../domain/result';
import type { Launcher } from './core/context';
import { changeSetting, settingOf } from './settings';

export function openUrl(launcher: Launcher, uri: string): Result {
  const opened = launcher.ports.device.send({ action: 'android.intent.action.VIEW', uri });
  return opened ? DONE : refuse('no browser');
}

export function searchWeb(launcher: Launcher, text: string): Result {
  return openUrl(launcher, searchUrl(settingOf(launcher, 'searchTemplate'), text));
}

export function setSearchTemplate(launcher: Launcher, text: string): Result {
  const template = checkTemplate(text);
  return template.ok ? changeSetting(launcher, 'searchTemplate', template.value) : template;
}
