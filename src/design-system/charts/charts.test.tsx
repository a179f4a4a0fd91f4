import { fireEvent, screen } from '@testing-library/react-native';
import { Path, Text } from 'react-native-svg';

import { renderComponent } from '@test/support/render-component';

import { tones } from '../tokens';
import { BandChart } from './band-chart';
import { DoseRing } from './dose-ring';
import { LevelChart } from './level-chart';

function measureChart(summary: string) {
  fireEvent(screen.getByRole('img', { name: summary }), 'layout', {
    nativeEvent: { layout: { width: 358, height: 168 } },
  });
}

function getSvgTexts(): string[] {
  return screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children);
}

function getStrokeColors(): string[] {
  return screen.UNSAFE_getAllByType(Path).map(({ props }) => props.stroke);
}

test('labels the thresholds and times of a level chart', () => {
  renderComponent(
    <LevelChart
      summary="Timeline"
      series={[[{ startT: 0, endT: 60, maxDb: 92 }]]}
      thresholds={[{ levelDb: 90, label: 'Limit 90', tone: 'overLimit' }]}
      formatTime={(t) => `${t} s`}
      formatReadout={({ maxDb }) => `${maxDb} dB`}
    />,
  );

  measureChart('Timeline');

  expect(getSvgTexts()).toEqual(expect.arrayContaining(['0 s', '60 s']));
  expect(screen.getByText('Limit 90')).toBeOnTheScreen();
});

test('marks a less certain band with an asterisk', () => {
  const bands = [
    { label: '63', levelDb: 50, isLessCertain: true },
    { label: '125', levelDb: 45 },
  ];
  renderComponent(<BandChart summary="Bands" bands={bands} />);

  measureChart('Bands');

  expect(getSvgTexts()).toEqual(expect.arrayContaining(['63*', '125']));
});

test.each([
  { percent: 100, expectedTone: 'primary' },
  { percent: 143, expectedTone: 'overLimit' },
] as const)('draws a dose of $percent% in the $expectedTone tone', ({ percent, expectedTone }) => {
  renderComponent(
    <DoseRing percent={percent} value={`${percent}%`} label="Dose" onPress={jest.fn()} />,
  );

  expect(getStrokeColors()).toContain(tones[expectedTone].foreground);
});
