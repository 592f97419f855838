const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Text as one part of a URI. Half an emoji, which a keyboard can leave, would make encoding throw. */
export function encodeText(text: string): string {
  return encodeURIComponent(text.replace(SURROGATES, (run) => (run.length === 2 ? run : '\ufffd')));
}
