import {
  ORIGINAL_LABEL,
  type Expression,
  type Pattern,
  type PatternElement,
  type Slot,
  type Template,
} from '@/types/proofreading';

const PATTERN_TOKEN = /\{[^{}]*\}|@[a-z0-9-]+|\.\.\.| +|[^ (){}[\]/^$@.]+|[^]/g;
const SYMBOL_ELEMENTS = new Map<string, PatternElement>([
  ['', { type: 'boundary' }],
  ['...', { type: 'gap' }],
  ['^', { type: 'start' }],
  ['$', { type: 'end' }],
]);

export function splitWords(value: string | undefined): string[] {
  return (value ?? '')
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => word.replaceAll('_', ' '));
}

/** Parses `{label: set !other}`. The label defaults to the name of the first set. */
function parseSlot(token: string, isPartial: boolean): Slot {
  const [conditions, label] = token.slice(1, -1).split(':').reverse();
  const names = splitWords(conditions);
  const requiredSets = names.filter((name) => !name.startsWith('!'));
  const excludedSets = names.filter((name) => name.startsWith('!')).map((name) => name.slice(1));
  if (!requiredSets[0]) throw new Error(`the slot ${token} names no set`);
  return { type: 'slot', label: label ?? requiredSets[0], requiredSets, excludedSets, isPartial };
}

export function parsePattern(text: string, namedPatterns: Record<string, string>): Pattern {
  const tokens: string[] = text.match(PATTERN_TOKEN) ?? [];

  function parseAlternatives(closingToken: string | undefined): Pattern[] {
    const alternatives: Pattern[] = [[]];
    for (let token = tokens.shift(); token !== closingToken; token = tokens.shift()) {
      if (token === undefined || /^[)\]{}]$/.test(token)) {
        throw new Error(`unbalanced brackets in "${text}"`);
      }
      if (token === '/') alternatives.push([]);
      else alternatives.at(-1)?.push(parseElement(token));
    }
    return alternatives;
  }

  function parseElement(token: string): PatternElement {
    if (token === '[') {
      return { type: 'group', label: ORIGINAL_LABEL, alternatives: parseAlternatives(']') };
    }
    if (token === '(') {
      const alternatives = parseAlternatives(')');
      if (alternatives.length === 1) alternatives.push([]);
      return { type: 'group', alternatives };
    }
    if (token.startsWith('@')) {
      const { [token.slice(1)]: definition, ...otherPatterns } = namedPatterns;
      if (!definition) throw new Error(`unknown or circular pattern "${token}"`);
      return { type: 'group', alternatives: [parsePattern(definition, otherPatterns)] };
    }
    const [, label, words] = /^\{([\w-]+) = (.*)\}$/.exec(token) ?? [];
    if (words) return { type: 'group', label, alternatives: [parsePattern(words, namedPatterns)] };
    if (token.startsWith('{')) return parseSlot(token, /^[\])]*[^\]) /]/.test(tokens.join('')));
    return SYMBOL_ELEMENTS.get(token.trim()) ?? { type: 'literal', text: token };
  }

  const alternatives = parseAlternatives(undefined);
  return alternatives.length > 1 ? [{ type: 'group', alternatives }] : alternatives.flat();
}

/** Every element of `pattern`, including those inside groups. */
export function listElements(pattern: Pattern): PatternElement[] {
  return pattern.flatMap((element) =>
    element.type === 'group' ? [element, ...element.alternatives.flatMap(listElements)] : [element],
  );
}

/** Parses `label` or `table(expression, …)`. */
function parseExpression(text: string): Expression {
  const tokens: string[] = text.match(/[\w.-]+|\S/g) ?? [];

  function parseNext(): Expression {
    const name = tokens.shift() ?? '';
    if (tokens[0] !== '(') return { label: name };
    const keys: Expression[] = [];
    for (let token = tokens.shift(); token !== ')'; token = tokens.shift()) {
      if (token !== '(' && token !== ',') throw new Error(`malformed expression "{${text}}"`);
      keys.push(parseNext());
    }
    return { table: name, keys };
  }

  const expression = parseNext();
  if (tokens.length > 0) throw new Error(`malformed expression "{${text}}"`);
  return expression;
}

export function parseTemplate(text: string): Template {
  return text
    .split(/\{([^{}]*)\}/)
    .map((part, index) => (index % 2 === 0 ? part : parseExpression(part)))
    .filter((part) => part !== '');
}

/** Every expression of `template`, including the keys of lookups. */
export function listExpressions(template: Template): Expression[] {
  return template.flatMap((part) => {
    if (typeof part === 'string') return [];
    return 'table' in part ? [part, ...listExpressions(part.keys)] : [part];
  });
}
