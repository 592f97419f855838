import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Launcher } from './context';

/** Declares state that each launcher keeps until its process dies. Created on first use. */
export function memory<T>(create: (launcher: Launcher) => T): (launcher: Launcher) => T {
  return (launcher) => {
    if (!launcher.slots.has(create)) launcher.slots.set(create, create(launcher));
    return launcher.slots.get(create) as T;
  };
}

/** Declares a value that is computed again only when one of its inputs changes identity. */
export function derived<const Inputs extends readonly unknown[], T>(
  inputsOf: (launcher: Launcher) => Inputs,
  compute: (inputs: Inputs, launcher: Launcher, previous: NoInfer<T> | undefined) => T,
): (launcher: Launcher) => T {
  const cacheOf = memory((): { last?: { inputs: Inputs; value: T } } => ({}));
  return (launcher) => {
    const cache = cacheOf(launcher);
    const inputs = inputsOf(launcher);
    if (!cache.last?.inputs.every((input, index) => Object.is(input, inputs[index]))) {
      cache.last = { inputs, value: compute(inputs, launcher, cache.last?.value) };
    }
    return cache.last.value;
  };
}

/** For a `derived` that others are derived from: an equal result then sets none of them off. */
export function keptIfEqual<T>(previous: T | undefined, next: T): T {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}
