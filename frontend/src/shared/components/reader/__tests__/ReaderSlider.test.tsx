import { fireEvent, render, screen } from '@testing-library/react-native';
import { ReaderSlider } from '../ReaderSlider';

test('a screen reader steps on through a mirrored work, and stops at its ends', () => {
  const onChange = jest.fn();
  render(
    <ReaderSlider
      isMirrored
      label="Page"
      value={0}
      max={4}
      describe={String}
      onChange={onChange}
    />,
  );
  for (const actionName of ['increment', 'decrement']) {
    fireEvent(screen.getByLabelText('Page'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  expect(onChange.mock.calls).toEqual([[1], [0]]);
});
