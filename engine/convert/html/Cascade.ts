import { compile as compileSelector } from 'css-select';
import { AttributeAction, SelectorType, isTraversal, parse as parseSelector, type Selector } from 'css-what';
import type { AnyNode, Element } from 'domhandler';
import { DECLARATION, LAYER, MEDIA, RULESET, compile as parseCss, type Element as CssNode } from 'stylis';
import { expandShorthand, type Declarations } from './declarations';
import { DEFAULT_STYLE_SHEET, getPresentationalHints } from './defaultStyles';

type Declaration = [property: string, value: string];

interface Rule {
  isMatch: (element: Element) => boolean;
  /** Origin, then specificity. */
  priority: number;
  sourceIndex: number;
  declarations: Declaration[];
}

const AUTHOR_PRIORITY = 1e9;
const IMPORTANT_SUFFIX = /\s*!\s*important$/i;
const VARIABLE_REFERENCE = /var\(\s*(--[\w-]+)\s*(?:,((?:[^()]|\([^()]*\))*))?\)/g;
/** Bounds the growth of variables that refer to each other, and skips embedded files. */
const MAX_VALUE_LENGTH = 500;
const UNIVERSAL_KEY = '*';

function readDeclarations(nodes: CssNode[] | string): Declaration[] {
  if (typeof nodes === 'string') return [];
  return nodes.filter(({ type }) => type === DECLARATION).map(({ props, children }) => [`${props}`, `${children}`]);
}

/** Queries with conditions, which concern screens, never match. */
export function isPrintMedia(queries: string): boolean {
  return queries.split(',').some((query) => /^(only )?(print|all)?$/i.test(query.trim()));
}

/** Returns "#id", ".class" or a tag name that an element needs in order to match `token`. */
function getIndexKey(token: Selector): string | undefined {
  if (token.type === SelectorType.Tag) return token.name.toLowerCase();
  if (token.type !== SelectorType.Attribute) return undefined;
  if (token.name === 'id' && token.action === AttributeAction.Equals) return `#${token.value}`;
  return token.name === 'class' && token.action === AttributeAction.Element ? `.${token.value}` : undefined;
}

function getSpecificity(token: Selector): number {
  if (token.type === SelectorType.Tag) return 1;
  if (getIndexKey(token)?.startsWith('#')) return 1e6;
  return token.type === SelectorType.Attribute || token.type === SelectorType.Pseudo ? 1e3 : 0;
}

/** Resolves the declarations that apply to each element of one document. */
export class Cascade {
  private readonly rulesByKey = new Map<string, Rule[]>();
  private ruleCount = 0;

  constructor(authorStyleSheets: string[]) {
    this.addRules(parseCss(DEFAULT_STYLE_SHEET), 0);
    for (const css of authorStyleSheets) this.addRules(parseCss(css.replace(/<!--|-->/g, '')), AUTHOR_PRIORITY);
  }

  /** `variables` holds the inherited custom properties. The result's `variables` adds the element's own. */
  resolveDeclarations(
    element: Element,
    inheritedVariables: Declarations,
  ): { declarations: Declarations; variables: Declarations } {
    const cascaded = this.listDeclarations(element).map(([property, value]): Declaration => [
      property.toLowerCase(),
      value.replace(IMPORTANT_SUFFIX, '').toLowerCase(),
    ]);
    let variables = inheritedVariables;
    const substituteVariables = (value: string): string =>
      value
        .slice(0, MAX_VALUE_LENGTH)
        .replace(VARIABLE_REFERENCE, (_, name: string, fallback = '') => variables.get(name) ?? fallback)
        .slice(0, MAX_VALUE_LENGTH)
        .trim();

    const ownVariables = cascaded.filter(([property]) => property.startsWith('--'));
    if (ownVariables.length > 0) variables = new Map(inheritedVariables);
    for (const [name, value] of ownVariables) variables.set(name, substituteVariables(value));
    const longhands = cascaded.flatMap(([property, value]) => expandShorthand(property, substituteVariables(value)));
    return { declarations: new Map(longhands), variables };
  }

  /** In ascending order of precedence. */
  private listDeclarations(element: Element): Declaration[] {
    const { id, class: classNames = '', style } = element.attribs;
    const keys = new Set([UNIVERSAL_KEY, element.name, `#${id}`, ...classNames.split(/\s+/).map((name) => `.${name}`)]);
    const rules = [...keys]
      .flatMap((key) => this.rulesByKey.get(key) ?? [])
      .filter(({ isMatch }) => isMatch(element))
      .sort((first, second) => first.priority - second.priority || first.sourceIndex - second.sourceIndex);
    const declarations = [
      ...rules.flatMap((rule) => (rule.priority < AUTHOR_PRIORITY ? rule.declarations : [])),
      ...getPresentationalHints(element),
      ...rules.flatMap((rule) => (rule.priority < AUTHOR_PRIORITY ? [] : rule.declarations)),
      ...(style ? readDeclarations(parseCss(style)) : []),
    ];
    return declarations.concat(declarations.filter(([, value]) => IMPORTANT_SUFFIX.test(value)));
  }

  private addRules(nodes: CssNode[] | string, originPriority: number): void {
    if (typeof nodes === 'string') return;
    for (const { type, props, children } of nodes) {
      if (type === LAYER || (type === MEDIA && isPrintMedia(`${props}`))) this.addRules(children, originPriority);
      if (type !== RULESET) continue;
      for (const selector of [props].flat()) this.addRule(selector, readDeclarations(children), originPriority);
    }
  }

  private addRule(selector: string, declarations: Declaration[], originPriority: number): void {
    let tokens: Selector[];
    let isMatch: Rule['isMatch'];
    try {
      [tokens = []] = parseSelector(selector);
      isMatch = compileSelector<AnyNode, Element>(selector);
    } catch {
      // CSS ignores a rule whose selector is invalid or, like a pseudo-element here, unsupported.
      return;
    }
    const key = tokens.reduce(
      (last, token) => (isTraversal(token) ? UNIVERSAL_KEY : (getIndexKey(token) ?? last)),
      UNIVERSAL_KEY,
    );
    const priority = tokens.reduce((total, token) => total + getSpecificity(token), originPriority);
    const rules = this.rulesByKey.get(key) ?? [];
    rules.push({ isMatch, priority, sourceIndex: this.ruleCount++, declarations });
    this.rulesByKey.set(key, rules);
  }
}
