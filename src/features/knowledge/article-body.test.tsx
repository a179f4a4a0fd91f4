import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { LANGUAGES } from '@/domain/language';
import { renderComponent } from '@test/support/render-component';

import { ArticleBody } from './article-body';
import { readArticles } from './articles';

test('renders headings and numbered steps', () => {
  renderComponent(<ArticleBody markdown={'## Steps\n\n1. Calibrate.\n2. **Measure** twice.'} />);

  expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
  expect(screen.getByText('2.')).toBeOnTheScreen();
  expect(screen.getByText('Measure twice.')).toBeOnTheScreen();
});

test('reads a table row with its column titles', () => {
  renderComponent(<ArticleBody markdown={'| Task | Dose |\n|---|---|\n| **Pumps** | 25% |'} />);
  expect(screen.getByLabelText('Task Pumps, Dose 25%')).toBeOnTheScreen();
});

test('does not turn dB(C) into a copyright sign', () => {
  renderComponent(<ArticleBody markdown="Peaks use dB(C)." />);
  expect(screen.getByText('Peaks use dB(C).')).toBeOnTheScreen();
});

test('keeps a number and its unit on one line', () => {
  renderComponent(<ArticleBody markdown="88 dB(A) for 4 h by 2 hands" />);
  expect(screen.getByText(/hands/).children).toEqual(['88\u00A0dB(A) for 4\u00A0h by 2 hands']);
});

test('renders a link as plain text', () => {
  renderComponent(<ArticleBody markdown="[Guide](https://example.com)" />);

  expect(screen.getByText('Guide').props.onPress).toBeUndefined();
});

test('omits an image', () => {
  renderComponent(<ArticleBody markdown="![Chart](https://example.com/a.png)" />);

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test.each(LANGUAGES.flatMap(readArticles))('leaves no markup in $lang $id', ({ body, lang }) => {
  renderComponent(<ArticleBody markdown={body} />, lang);

  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText(/\*\*|##|\|/)).toBeNull();
});
