import { captures, codeIn, itemsFrom } from './source';

export const MODULE_SOURCES = 'modules/launcher/android/src/main';
export const code = codeIn(MODULE_SOURCES, '.kt');

/** ktlint's layout puts a top-level declaration's closing brace first on its line. */
const classBody = (name) => code.match(new RegExp(`class ${name}\\b[\\s\\S]*?\\n}`))[0];
const keysOf = (pairs) => pairs.map((pair) => pair.match(/^"(\w+)" to\s/)[1]);

/** What a Kotlin type takes from JavaScript. */
function shapeOf(type) {
  if (type.endsWith('?')) return { optional: shapeOf(type.slice(0, -1)) };
  if (type.startsWith('List<')) return [shapeOf(type.slice('List<'.length, -1))];
  if (type.startsWith('Map<')) return 'map';
  const plain = { String: 'string', Long: 'number', Boolean: 'boolean' }[type];
  if (plain) return plain;
  const body = classBody(type);
  if (body.includes(': Enumerable')) return new Set(captures(body, /\("(\w+)"\)/g));
  const fields = [...body.matchAll(/@Field var (\w+): (.+) =/g)];
  return Object.fromEntries(fields.map(([, name, fieldType]) => [name, shapeOf(fieldType)]));
}

/** Each module's functions, by the names that JavaScript uses. */
export function modules() {
  const bodies = captures(code, /class (\w+) : Module\(\)/g).map(classBody);
  return Object.fromEntries(
    bodies.map((body) => [body.match(/Name\("(\w+)"\)/)[1], functionsIn(body)]),
  );
}

function functionsIn(body) {
  const definitions = body.matchAll(
    /\b(Async)?Function\("(\w+)"\)(?: Coroutine)? \{(?: (\w+: .*?) ->)?/g,
  );
  return Object.fromEntries(
    [...definitions].map(([, async, name, parameters = '']) => {
      const types = captures(parameters, /\w+: ([^,]+)/g).filter((type) => type !== 'Promise');
      return [name, { isAsync: Boolean(async), parameters: types.map(shapeOf) }];
    }),
  );
}

/** The fields that each `xFacts` function builds, by the name of the type `X`. */
export function facts() {
  return Object.fromEntries(
    [...code.matchAll(/fun (\w)(\w+)Facts\([\s\S]*?mapOf\(/g)].map((match) => [
      match[1].toUpperCase() + match[2],
      new Set(keysOf(itemsFrom(code, match.index + match[0].length))),
    ]),
  );
}

/** Every place that builds a signal. */
export function signals() {
  return [...code.matchAll(/(?<!fun )\bsignal\(/g)].map((match) => {
    const [kind, ...pairs] = itemsFrom(code, match.index + match[0].length);
    return { kind: JSON.parse(kind), fields: new Set(keysOf(pairs)) };
  });
}

/** The strings in a function, which ends at the first brace that is indented as it is. */
export function stringsIn(name) {
  const [body] = code.match(new RegExp(`^( *)private fun ${name}\\([\\s\\S]*?^\\1}`, 'm'));
  return new Set(captures(body, /"(\w+)"/g));
}
