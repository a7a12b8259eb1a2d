import { decodeMarkup, decodeText } from './decodeText';

const TEXT = 'Name;Preis\r\nCafé Müller;12 €\r\n';

describe('decodeText', () => {
  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
    ['UTF-16LE without a byte order mark', Buffer.from(TEXT, 'utf16le')],
    ['Windows-1252', Buffer.from(TEXT.replace('€', '\x80'), 'latin1')],
  ])('decodes %s', (_, bytes) => {
    expect(decodeText(new Uint8Array(bytes))).toBe(TEXT);
  });

  it('decodes Shift JIS', () => {
    expect(decodeText(new Uint8Array(Buffer.from('82b182f182c982bf82cd814193fa967b', 'hex')))).toBe('こんにちは、日本');
  });
});

describe('decodeMarkup', () => {
  it('follows the declared encoding', () => {
    expect(decodeMarkup(new Uint8Array(Buffer.from('<meta charset="iso-8859-2">\xb3', 'latin1')))).toContain('ł');
  });

  it('detects the encoding of a page that declares none', () => {
    expect(decodeMarkup(new Uint8Array(Buffer.from('<p>Café</p>')))).toBe('<p>Café</p>');
  });
});
