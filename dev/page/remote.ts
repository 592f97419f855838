/** An object's methods, and those of its members, as seen from somewhere that has to wait. */
export type Remote<Target> = {
  readonly [Name in keyof Target]: Target[Name] extends (...args: infer Args) => infer Value
    ? (...args: Args) => Promise<Awaited<Value>>
    : Remote<Target[Name]>;
};

type Send = (path: readonly string[], args: unknown[]) => Promise<unknown>;

export function remote<Target>(send: Send, path: readonly string[] = []): Remote<Target> {
  const proxy = new Proxy(path.length === 0 ? {} : () => {}, {
    // Without a `then`, it can be returned from an async function.
    get: (_, name) =>
      typeof name === 'symbol' || name === 'then' ? undefined : remote(send, [...path, name]),
    apply: (_, __, args) => send(path, args),
  });
  return proxy as Remote<Target>;
}

/** Refers to nothing outside itself, so that Playwright can send it to the page. */
export function invoke(
  target: object,
  { path, args }: { path: readonly string[]; args: unknown[] },
): unknown {
  const owner = path.slice(0, -1).reduce((member, name) => Reflect.get(member, name), target);
  return Reflect.apply(Reflect.get(owner, path.at(-1) ?? ''), owner, args);
}
