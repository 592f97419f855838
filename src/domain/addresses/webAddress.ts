import { withoutInvisibles } from '../plainText';

/** With country codes, the endings that make a bare name an address. Others need www. or a scheme. */
const COMMON_ENDINGS = new Set(
  `com net org edu gov mil int info biz name pro app dev page blog news shop store online site xyz
  tech cloud wiki social club live link art design media email studio world space website games`.split(
    /\s+/,
  ),
);
const COUNTRY_CODE = /^(?!js|ts|cs|rb|kt|go|db|gz|ok)([a-z]{2}|рф|укр|中国|한국)$/;

const ADDRESS = /^(?:(https?):\/\/)?([^\s/\\?#:@]+|\[[\da-f:]+\])(:\d{1,5})?([/?#]\S*)?$/i;
const HOST_LABEL = /^(?!-)[\p{L}\p{M}\d_-]{1,63}$/u;
const OCTET = /^(25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/;

function impliedScheme(labels: readonly string[]): string | null {
  // Routers and printers, which people reach by number, have no certificate.
  if (labels.length === 4 && labels.every((label) => OCTET.test(label))) return 'http';
  if (labels.length < 2 || !labels.every((label) => HOST_LABEL.test(label))) return null;
  const ending = labels.at(-1) ?? '';
  const startsWithWww = labels[0] === 'www' && labels.length > 2;
  return startsWithWww || COMMON_ENDINGS.has(ending) || COUNTRY_CODE.test(ending) ? 'https' : null;
}

/** The http(s) URL that a line spells, or null. The path keeps its case. */
export function readWebAddress(line: string): string | null {
  const [, writtenScheme, writtenHost, port = '', path = ''] =
    ADDRESS.exec(withoutInvisibles(line).trim()) ?? [];
  if (!writtenHost) return null;
  const host = writtenHost
    .toLowerCase()
    .replace(/[。．]/g, '.')
    .replace(/\.$/, '');
  const scheme = writtenScheme?.toLowerCase() ?? impliedScheme(host.split('.'));
  return scheme && host ? `${scheme}://${host}${port}${path}` : null;
}
