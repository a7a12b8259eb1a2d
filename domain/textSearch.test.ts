import { matchesQuery } from './textSearch';

describe('matchesQuery', () => {
  it('ignores letter case, accents and word order', () => {
    expect(matchesQuery('Résumé Final', 'final RESUME')).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesQuery('Résumé Final', 'resume draft')).toBe(false);
  });
});
