import { isValidTimestampUrl } from './timestamp';

describe('isValidTimestampUrl', () => {
  it.each(['https://time.example/tsr', 'HTTPS://time.example', 'http://127.0.0.1:8080/', 'http://[::1]/'])(
    'accepts %s',
    (url) => {
      expect(isValidTimestampUrl(url)).toBe(true);
    },
  );

  it.each([
    '',
    'time.example',
    'http://time.example/',
    'http://localhost.example/',
    'https://user:secret@time.example/',
  ])('rejects "%s"', (url) => {
    expect(isValidTimestampUrl(url)).toBe(false);
  });
});
