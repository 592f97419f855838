import type { Snapshot } from '../phone/controls/inspector';

/** Raise the number when the model's state changes shape. */
const KEY = 'simulated-phone/1';

function encode(_key: string, value: unknown): unknown {
  if (value instanceof Map) return { $entries: [...value] };
  if (!(value instanceof Uint8Array)) return value;
  return { $base64: btoa(Array.from(value, (byte) => String.fromCharCode(byte)).join('')) };
}

function decode(
  _key: string,
  value: { $entries?: [unknown, unknown][]; $base64?: string } | null,
): unknown {
  if (value?.$entries) return new Map(value.$entries);
  if (value?.$base64 === undefined) return value;
  const text = atob(value.$base64);
  return new Uint8Array(text.length).map((_, at) => text.charCodeAt(at));
}

/** Local storage is the only kind that can still be written while a page unloads. */
export function savePhone(snapshot: Snapshot): void {
  localStorage.setItem(KEY, JSON.stringify(snapshot, encode));
}

export function loadPhone(): Snapshot | null {
  return JSON.parse(localStorage.getItem(KEY) ?? 'null', decode);
}
