import type { Element } from 'domhandler';
import { getChild, getChildren, getPrefixedAttribute } from '@/engine/convert/xml';
import { isEnabled, readProperties, type Properties } from './properties';

export type PropertiesName = 'pPr' | 'rPr' | 'tblPr' | 'tcPr';

export function indexChildren(parent: Element | undefined, name: string, keyAttribute: string): Map<string, Element> {
  return new Map(getChildren(parent, name).map((child) => [getPrefixedAttribute(child, keyAttribute) ?? '', child]));
}

/** The styles part, with inheritance resolved. */
export class Styles {
  readonly paragraphDefaults: Properties;
  readonly runDefaults: Properties;
  private readonly elements: Map<string, Element>;
  private readonly defaultParagraphStyleId: string | undefined;
  private readonly resolvedProperties = new Map<string, Properties>();

  constructor(root: Element | undefined) {
    this.elements = indexChildren(root, 'style', 'styleId');
    this.paragraphDefaults = readProperties(getChild(root, 'docDefaults', 'pPrDefault', 'pPr'));
    this.runDefaults = readProperties(getChild(root, 'docDefaults', 'rPrDefault', 'rPr'));
    this.defaultParagraphStyleId = [...this.elements].find(
      ([, style]) =>
        getPrefixedAttribute(style, 'type') === 'paragraph' && isEnabled(getPrefixedAttribute(style, 'default')),
    )?.[0];
  }

  resolveParagraphStyleId(styleId: string | undefined): string | undefined {
    return styleId && this.elements.has(styleId) ? styleId : this.defaultParagraphStyleId;
  }

  /** `region` selects the conditional formatting of a table style, such as "firstRow". */
  getProperties(styleId: string | undefined, name: PropertiesName, region = ''): Properties {
    const style = styleId ? this.elements.get(styleId) : undefined;
    if (!style) return {};
    const key = `${name} ${region} ${styleId}`;
    let properties = this.resolvedProperties.get(key);
    if (!properties) {
      // Ends the recursion if styles are based on each other.
      this.resolvedProperties.set(key, {});
      const inherited = this.getProperties(getPrefixedAttribute(getChild(style, 'basedOn'), 'val'), name, region);
      const parent = region ? indexChildren(style, 'tblStylePr', 'type').get(region) : style;
      properties = { ...inherited, ...readProperties(getChild(parent, name)) };
      this.resolvedProperties.set(key, properties);
    }
    return properties;
  }
}
