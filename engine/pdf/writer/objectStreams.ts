import type { PDFContext, PDFRawStream, PDFRef } from 'pdf-lib';
import { createFlateStream } from '@/engine/pdf/streams';
import { encodeLatin1 } from '@/engine/runtime/bytes';

export interface ObjectStreamMember {
  sourceRef: PDFRef;
  objectNumber: number;
  text: string;
}

/** A viewer decodes a whole stream to read one object, and larger streams compress barely better. */
const MAX_STREAM_TEXT_LENGTH = 500_000;
const MAX_MEMBER_COUNT = 5000;

export function groupMembers(members: ObjectStreamMember[]): ObjectStreamMember[][] {
  const groups: ObjectStreamMember[][] = [];
  let textLength = 0;
  for (const member of members) {
    const group = groups.at(-1);
    if (group && group.length < MAX_MEMBER_COUNT && textLength < MAX_STREAM_TEXT_LENGTH) {
      group.push(member);
    } else {
      groups.push([member]);
      textLength = 0;
    }
    textLength += member.text.length;
  }
  return groups;
}

export function createObjectStream(members: ObjectStreamMember[], context: PDFContext, level?: number): PDFRawStream {
  let index = '';
  let body = '';
  for (const { objectNumber, text } of members) {
    index += `${objectNumber} ${body.length} `;
    body += `${text}\n`;
  }
  const dictionary = context.obj({ Type: 'ObjStm', N: members.length, First: index.length });
  return createFlateStream(dictionary, encodeLatin1(index + body), level);
}
