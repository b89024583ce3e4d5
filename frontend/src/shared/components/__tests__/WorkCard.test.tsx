import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '../../../../../test/support/render';
import { aWork } from '../../../../../test/support/workFields';
import { WorkCard } from '../WorkCard';

const renderCard = fields =>
  renderSignedIn(<WorkCard work={aWork(fields)} width={170} />, {
    cached: [[['isLiked', 'work-1'], true]],
  });

test('a card shows the first lines without markup, the genre and the heart, but no count', () => {
  renderCard({ excerpt: 'その人々《ひとびと》', likeCount: 987 });

  expect(screen.getByText('その人々')).toBeOnTheScreen();
  expect(screen.getByText('Poem')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Like A work' })).toBeChecked();
  expect(screen.queryByText(/987/)).toBeNull();
});

test('a title that looks like markup shows as typed', () => {
  const title = '<b>{{count}}</b> $t(x)';
  renderCard({ title });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: `Like ${title}` })).toBeOnTheScreen();
});

test('a sensitive card is covered until it is tapped', async () => {
  renderCard({ sensitive: true });
  expect(screen.queryByText('First lines')).toBeNull();

  fireEvent.press(screen.getByRole('link', { name: 'A work' }));

  expect(await screen.findByText('First lines')).toBeOnTheScreen();
});
