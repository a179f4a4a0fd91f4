import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderComponent } from '@test/support/render-component';

import { Table } from './table';

function renderTable(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
  renderComponent(
    <Table
      columns={[{ title: 'Standard' }, { title: 'Dose' }, { title: 'TWA' }]}
      rows={[{ key: 'osha', cells: ['OSHA', '143%', '92.6'] }]}
    />,
  );
}

test('reads a row with its column titles', () => {
  renderTable(1);

  expect(screen.getByLabelText('Standard OSHA, Dose 143%, TWA 92.6')).toBeOnTheScreen();
});

test('stacks a row into a heading and labelled values at 200% text', () => {
  renderTable(2);

  expect(screen.getByRole('heading', { name: 'OSHA' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Dose, 143%')).toBeOnTheScreen();
});
