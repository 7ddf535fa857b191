import { getWeatherLicenseParagraphs } from './dataCredits';

describe('getWeatherLicenseParagraphs', () => {
  it('holds the copyright notice, the four conditions and the disclaimer', () => {
    const text = getWeatherLicenseParagraphs().join('\n');
    expect(text).toMatch(/Copyright \(c\)[^]*\n\(1\)[^]*\n\(2\)[^]*\n\(3\)[^]*\n\(4\)[^]*"AS IS"/);
  });
});
