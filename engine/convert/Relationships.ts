import type { Element } from 'domhandler';
import { resolveEntryPath, type Archive } from '@/engine/convert/archive';
import { getChildren, getPrefixedAttribute, readXmlEntry } from '@/engine/convert/xml';

/** The references from one part of an Office package to other parts and to URLs. */
export class Relationships {
  private readonly entries = new Map<string | undefined, { type: string; target: string }>();

  /** An empty `partPath` stands for the package itself. */
  constructor(archive: Archive, partPath: string) {
    for (const { attribs } of getChildren(readXmlEntry(archive, partPath.replace(/[^/]*$/, '_rels/$&.rels')))) {
      const { Id, Type = '', Target = '', TargetMode } = attribs;
      const path = TargetMode === 'External' ? null : resolveEntryPath(partPath, Target);
      this.entries.set(Id, { type: Type, target: path ?? Target });
    }
  }

  /** `typeName` is the last segment of the type's URL. Returns an empty string if there is no such part. */
  findTargetByType(typeName: string): string {
    return this.listTargets(typeName)[0] ?? '';
  }

  listTargets(typeName: string): string[] {
    return [...this.entries.values()].filter(({ type }) => type.endsWith(`/${typeName}`)).map(({ target }) => target);
  }

  /** Follows an attribute such as "r:id". Returns an empty string if it leads nowhere. */
  getTarget(element: Element | undefined, attributeName = 'id'): string {
    return this.entries.get(getPrefixedAttribute(element, attributeName) ?? '')?.target ?? '';
  }
}
