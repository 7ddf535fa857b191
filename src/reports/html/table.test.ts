import { renderTable } from './table';

test.each([
  [20, 0],
  [21, 1],
  [45, 2],
])('a table of %i rows holds %i hidden copies of its header', (rowCount, expectedCount) => {
  const rows = Array.from({ length: rowCount }, () => ({ cells: ['Kitchen'] }));
  const { markup } = renderTable([{ label: 'Room' }], rows);
  expect(markup.match(/<tr class="header-copy" hidden>/g) ?? []).toHaveLength(expectedCount);
});
