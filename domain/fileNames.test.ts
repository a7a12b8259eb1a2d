import { findUnusedFileName, sanitizeFileStem, splitFileName } from './fileNames';

describe('sanitizeFileStem', () => {
  it('keeps a name within one path component', () => {
    expect(sanitizeFileStem('../a/b\\c:d')).toBe('_a_b_c_d');
  });

  it('shortens a long name without splitting a character', () => {
    expect(sanitizeFileStem('📄'.repeat(100))).toBe('📄'.repeat(50));
  });

  it('never returns an empty name', () => {
    expect(sanitizeFileStem(' .. ')).toBe('Document');
  });
});

it('splitFileName lowers the case of the extension', () => {
  expect(splitFileName('Q1.Report.PDF')).toEqual({ stem: 'Q1.Report', extension: 'pdf' });
});

it('findUnusedFileName ignores letter case and Unicode normalization', () => {
  expect(findUnusedFileName('Café.pdf', ['cafe\u0301.PDF', 'CAFÉ (2).pdf'])).toBe('Café (3).pdf');
});
