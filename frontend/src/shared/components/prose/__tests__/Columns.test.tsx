import { render, screen } from '@testing-library/react-native';
import { Columns } from '../Columns';
import { setColumns } from '../layout/columns';

const type = { fontFamily: 'serif', fontSize: 18, lineHeight: 34, color: 'black' };

const show = (source, measure) =>
  render(<Columns columns={setColumns(source, measure)} type={type} style={null} />);
const drawn = text => screen.queryAllByText(text, { includeHiddenElements: true });

test('a screen reader gets the writer’s line ends, and not those of the layout', () => {
  show('[chapter:一]あいうえおかき\nso long\n\nago', 5);

  expect(screen.getByRole('article').props['aria-label']).toBe('一\nあいうえおかき\nso long\nago');
});

test('an ellipsis lies on the axis in Japanese, and stays as typed in Latin text', () => {
  show('ね……\nWell… if so… yes', 20);

  expect(drawn('⋯')).toHaveLength(2);
  expect(drawn('Well… if so… yes')).toHaveLength(1);
});
