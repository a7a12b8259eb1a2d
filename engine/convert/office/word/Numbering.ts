import type { Element } from 'domhandler';
import { formatCounter } from '@/engine/convert/html/listMarkers';
import { getChild, getPrefixedAttribute } from '@/engine/convert/xml';
import { readProperties, type Properties } from './properties';
import { indexChildren, type Styles } from './Styles';

export interface ListItem {
  /** With the tab or space that follows it. */
  label: string;
  paragraphProperties: Properties;
  runProperties: Properties;
}

const LABEL_SUFFIXES: Properties = { space: ' ', nothing: '' };
const LEVEL_PLACEHOLDER = /%([1-9])/g;

function getChildValue(parent: Element | undefined, name: string): string | undefined {
  return getPrefixedAttribute(getChild(parent, name), 'val');
}

/** `format` is a w:numFmt value. Formats other than the Latin ones give decimal digits. */
export function formatNumber(number: number, format = 'decimal'): string {
  if (format === 'none') return '';
  if (format === 'decimalZero') return `${number}`.padStart(2, '0');
  const text = formatCounter(format.toLowerCase().replace('letter', 'latin'), number);
  return format.startsWith('upper') ? text.toUpperCase() : text;
}

/** The numbering part, and the counters of its lists. */
export class Numbering {
  private readonly definitions: Map<string, Element>;
  private readonly instances: Map<string, Element>;
  /** Instances of one definition continue each other's numbers, unless they override the start. */
  private readonly counters = new Map<Element, number[]>();
  private readonly appliedOverrides = new Set<Element>();

  constructor(
    root: Element | undefined,
    private readonly styles: Styles,
  ) {
    this.definitions = indexChildren(root, 'abstractNum', 'abstractNumId');
    this.instances = indexChildren(root, 'num', 'numId');
  }

  /** Advances the counter of the paragraph's list. Returns undefined if the paragraph is in no list. */
  createNextItem(paragraphProperties: Properties): ListItem | undefined {
    const instanceId = paragraphProperties['numPr.numId'] ?? '';
    const definition = this.findDefinition(instanceId);
    if (!definition) return undefined;
    const overrides = indexChildren(this.instances.get(instanceId), 'lvlOverride', 'ilvl');
    const levels = indexChildren(definition, 'lvl', 'ilvl');
    const getLevel = (index: number): Element | undefined =>
      getChild(overrides.get(`${index}`), 'lvl') ?? levels.get(`${index}`);
    const levelIndex = Number(/^\d$/.exec(paragraphProperties['numPr.ilvl'] ?? '')?.[0] ?? 0);
    const level = getLevel(levelIndex);
    if (!level) return undefined;

    const previous = this.counters.get(definition) ?? [];
    const numbers = Array.from({ length: levelIndex + 1 }, (_, index) => {
      if (previous[index] === undefined) return Number(getChildValue(getLevel(index), 'start') ?? 0);
      return previous[index] + (index === levelIndex ? 1 : 0);
    });
    numbers[levelIndex] = this.takeStartOverride(overrides.get(`${levelIndex}`)) ?? numbers[levelIndex];
    this.counters.set(definition, numbers);

    const text = (getChildValue(level, 'lvlText') ?? '').replace(LEVEL_PLACEHOLDER, (_, position: string) => {
      const index = Number(position) - 1;
      const format = getChild(level, 'isLgl') ? 'decimal' : getChildValue(getLevel(index), 'numFmt');
      return formatNumber(numbers[index] ?? 0, format);
    });
    return {
      label: text + (LABEL_SUFFIXES[getChildValue(level, 'suff') ?? ''] ?? '\t'),
      paragraphProperties: readProperties(getChild(level, 'pPr')),
      runProperties: readProperties(getChild(level, 'rPr')),
    };
  }

  private takeStartOverride(override: Element | undefined): number | undefined {
    const start = getChildValue(override, 'startOverride');
    if (!override || start === undefined || this.appliedOverrides.has(override)) return undefined;
    this.appliedOverrides.add(override);
    return Number(start);
  }

  /** A definition may only name a list style, whose own instance leads to the levels. */
  private findDefinition(instanceId: string): Element | undefined {
    const getOwnDefinition = (id = ''): Element | undefined =>
      this.definitions.get(getChildValue(this.instances.get(id), 'abstractNumId') ?? '');
    const definition = getOwnDefinition(instanceId);
    const listStyle = this.styles.getProperties(getChildValue(definition, 'numStyleLink'), 'pPr');
    return getOwnDefinition(listStyle['numPr.numId']) ?? definition;
  }
}
