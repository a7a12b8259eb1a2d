import { createCompressionForm, getFormSettings } from './form';

const getTargetBytes = (targetText: string) =>
  getFormSettings({ ...createCompressionForm('standard', true), targetText })?.targetBytes;

describe('getFormSettings', () => {
  it.each(['2.5', '2,5', ' 2.5 ', '２．５'])('reads the target "%s" as decimal megabytes', (text) => {
    expect(getTargetBytes(text)).toBe(2_500_000);
  });

  it.each(['', '0.04', '2001', '-1', '1e3', '1,000.5'])('gives no settings for the target "%s"', (text) => {
    expect(getTargetBytes(text)).toBeUndefined();
  });

  it('applies greyscale only to the Custom preset', () => {
    const form = { ...createCompressionForm('screen'), grayscale: true };
    expect([getFormSettings(form)?.grayscale, getFormSettings({ ...form, preset: 'custom' })?.grayscale]).toEqual([
      false,
      true,
    ]);
  });
});
