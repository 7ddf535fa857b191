import { screen } from '@testing-library/react-native';

import { createCheckHouse } from '../support/createCheckHouse';
import { renderResults } from '../support/results';

it('check 6: two rooms with equal sensible cooling share 800 CFM equally', async () => {
  const createRoom = (name: string) => ({
    id: name,
    name,
    floorAreaFt2: 400,
    ceilingHeightFt: 8,
    surfaces: [],
  });
  const project = createCheckHouse({
    project: {
      rooms: [createRoom('Kitchen'), createRoom('Den')],
      // The only sensible load: 800 CFM × 1.08 × 20 °F.
      applianceBtuh: 17_280,
      people: 0,
      infiltrationAch: 0,
      ventCfm: 0,
      ductLossPct: 0,
    },
  });

  await renderResults(project, 'Rooms');

  expect(screen.getByLabelText('Whole house, cooling airflow: 800 CFM')).toHaveTextContent(/800/);
  expect(screen.getByLabelText('Kitchen, cooling airflow: 400 CFM')).toHaveTextContent(/400/);
  expect(screen.getByLabelText('Den, cooling airflow: 400 CFM')).toHaveTextContent(/400/);
});
