import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '../../../../../test/support/render';
import { CrashGuard } from '../CrashGuard';
import { Text } from '../Text';

let isBroken;

function Fragile() {
  if (isBroken) {
    throw new Error('undefined is not a function');
  }
  return <Text>The screen</Text>;
}

function renderCrash(onBack) {
  isBroken = true;
  renderSignedIn(
    <>
      <CrashGuard onBack={onBack}>
        <Fragile />
      </CrashGuard>
      <Text>The rest of the app</Text>
    </>,
  );
}

const press = name => fireEvent.press(screen.getByRole('button', { name }));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('a crash stays in its screen, shows no raw error, and offers the way back', () => {
  const onBack = jest.fn();
  renderCrash(onBack);

  expect(screen.getByText('This screen ran into a problem.')).toBeOnTheScreen();
  expect(screen.getByText('The rest of the app')).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).toBeNull();
  press('Back');
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('the screen can be tried again until it works', () => {
  renderCrash();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  press('Try again');
  expect(screen.queryByText('The screen')).toBeNull();

  isBroken = false;
  press('Try again');
  expect(screen.getByText('The screen')).toBeOnTheScreen();
});
