import { html } from './html';
import { getPageLayout } from './pageLayout';

describe('html', () => {
  it('escapes text', () => {
    expect(html`<p>${'<b> & co'}</p>`.markup).toBe('<p>&lt;b&gt; &amp; co</p>');
  });

  it('escapes the quotes that would end an attribute', () => {
    expect(html`<p title="${`"'`}"></p>`.markup).toBe('<p title="&quot;&#39;"></p>');
  });

  it('escapes a nested template once', () => {
    expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&amp;</b></p>');
  });

  it('escapes the items of nested lists', () => {
    expect(html`${['<', ['>', html`<br />`]]}`.markup).toBe('&lt;&gt;<br />');
  });

  it('renders 0, and omits false and undefined', () => {
    expect(html`${0}${false}${undefined}`.markup).toBe('0');
  });
});

describe('getPageLayout', () => {
  it.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['MX', 'letter'],
    ['GB', 'a4'],
    ['AU', 'a4'],
    [null, 'letter'],
  ])('maps the region %s to %s', (regionCode, expectedSize) => {
    expect(getPageLayout(regionCode).paperSize).toBe(expectedSize);
  });
});
