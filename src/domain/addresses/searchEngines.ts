import { withoutInvisibles } from '../plainText';
import { ok, type Result, refuse } from '../result';
import { encodeText } from './encodeText';

interface SearchEngine {
  readonly name: string;
  readonly template: string;
}

const QUERY_MARK = '%s';
const MAX_TEMPLATE_LENGTH = 2000;
const WEB_TEMPLATE = /^(https?):\/\/([^/\\?#]*)/i;
const HOST = /^(\[[\da-f:]+\]|[^\s.:@%<>"]+(\.[^\s.:@%<>"]+)*)(:\d{1,5})?$/i;

/** The first is the default. */
export const SEARCH_ENGINES: readonly [SearchEngine, ...SearchEngine[]] = [
  { name: 'DuckDuckGo', template: 'https://duckduckgo.com/?q=%s' },
  { name: 'Google', template: 'https://www.google.com/search?q=%s' },
  { name: 'Bing', template: 'https://www.bing.com/search?q=%s' },
  { name: 'Brave', template: 'https://search.brave.com/search?q=%s' },
  { name: 'Ecosia', template: 'https://www.ecosia.org/search?q=%s' },
  { name: 'Startpage', template: 'https://www.startpage.com/sp/search?query=%s' },
  { name: 'Kagi', template: 'https://kagi.com/search?q=%s' },
];

export function searchUrl(template: string, text: string): string {
  return template.split(QUERY_MARK).join(encodeText(text));
}

/** The template to store. Its case is kept, but for the scheme: Android knows only lower-case ones. */
export function checkTemplate(text: string): Result<string> {
  if (text.length > MAX_TEMPLATE_LENGTH) return refuse('too long');
  const template = withoutInvisibles(text).trim();
  const [, scheme, host = ''] = WEB_TEMPLATE.exec(template) ?? [];
  if (!scheme) return refuse('must start with https:// or http://');
  if (!template.includes(QUERY_MARK)) return refuse('needs %s where the search text goes');
  if (/[\s\p{Cc}]/u.test(template)) return refuse('cannot hold spaces');
  if (!HOST.test(host)) return refuse('needs a site name before %s');
  return ok(scheme.toLowerCase() + template.slice(scheme.length));
}
