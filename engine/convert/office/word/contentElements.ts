import type { Element } from 'domhandler';
import { getChild, getChildren } from '@/engine/convert/xml';

const WRAPPER_NAMES = new Set(['sdt', 'sdtContent', 'customXml', 'smartTag', 'ins', 'moveTo', 'dir', 'bdo']);

/** Returns the child elements, with content controls, tracked insertions and alternate content unwrapped. */
export function listContentElements(parent: Element | undefined): Element[] {
  return getChildren(parent).flatMap((child) => {
    if (child.name === 'AlternateContent') {
      return listContentElements(getChild(child, 'Fallback') ?? getChild(child, 'Choice'));
    }
    return WRAPPER_NAMES.has(child.name) ? listContentElements(child) : child;
  });
}
