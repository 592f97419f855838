import { omit } from 'es-toolkit/object';
import { captures, codeIn } from './source';

const code = [
  codeIn('src/ports', '.ts'),
  codeIn('src/domain', 'facts.ts'),
  codeIn('src/domain/time', 'steady.ts'),
  codeIn('modules/launcher', 'nativeModules.ts'),
].join('\n');

const quoted = (text) => captures(text, /'(\w+)'/g);
const aliasOf = (name) => code.match(new RegExp(`type ${name} =([\\s\\S]*?);\\n(?! )`))?.[1];

export const stringsOf = (name) => new Set(quoted(aliasOf(name)));

/** The text after each member's name, inherited members included. */
export function membersOf(type) {
  const omission = type.match(/^Omit<(\w+),([^>]*)>/);
  if (omission) return omit(membersOf(omission[1]), quoted(omission[2]));
  const [, parent, body] = code.match(
    new RegExp(`interface ${type}(?: extends (.+))? \\{([\\s\\S]*?)\\n}`),
  );
  const own = [...body.matchAll(/^ {2}(?:readonly )?(\w+)([?:(][^;]*);/gm)];
  return {
    ...(parent && membersOf(parent)),
    ...Object.fromEntries(own.map(([, name, rest]) => [name, rest])),
  };
}

/** What a TypeScript type hands to Kotlin. */
function shapeOf(type) {
  if (['string', 'number', 'boolean'].includes(type)) return type;
  // Kotlin only compares the kinds that it is told to mute.
  if (type === 'SignalKind') return 'string';
  if (type.includes('Record<')) return 'map';
  if (type.endsWith('[]')) return [shapeOf(type.replace(/^readonly |\[]$/g, ''))];
  if (aliasOf(type)) return stringsOf(type);
  return Object.fromEntries(
    Object.entries(membersOf(type)).map(([name, rest]) => {
      const shape = shapeOf(rest.replace(/^\??: /, ''));
      return [name, rest.startsWith('?') ? { optional: shape } : shape];
    }),
  );
}

export function modules() {
  return Object.fromEntries(
    Object.entries(membersOf('NativeModules')).map(([name, rest]) => [
      name,
      functionsOf(rest.slice(': '.length)),
    ]),
  );
}

function functionsOf(type) {
  return Object.fromEntries(
    Object.entries(membersOf(type)).map(([name, rest]) => {
      const [, parameters, result] = rest.match(/^\(([\s\S]*)\): ([\s\S]*)$/);
      const types = captures(parameters, /\w+: ([^,]+)/g);
      return [name, { isAsync: result.startsWith('Promise<'), parameters: types.map(shapeOf) }];
    }),
  );
}

/** The fields of each kind of signal. */
export function signals() {
  const variants = captures(aliasOf('Signal'), /\{([^}]*)}/g);
  return Object.fromEntries(
    variants.map((variant) => [
      quoted(variant)[0],
      new Set(captures(variant, /readonly (?!kind\b)(\w+)/g)),
    ]),
  );
}
