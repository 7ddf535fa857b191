import { screen } from '@testing-library/react-native';

/** The spoken figures of the totals panel. Throws when the panel shows no loads. */
export function readTotals(): string[] {
  return screen
    .getAllByLabelText(/ load: [\d,]+ Btuh$/)
    .map((figure) => figure.props['aria-label']);
}
