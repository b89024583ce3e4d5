import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '../../../../../test/support/render';
import { standInAndroidBack } from '../../../../../test/support/phone/androidBack';
import { SignInScreen } from '../SignInScreen';

afterEach(() => jest.restoreAllMocks());

test("Android's Back returns from the other forms to signing in, and only then leaves", () => {
  const pressBack = standInAndroidBack();
  renderSignedIn(<SignInScreen ports={{ socialSignIn: { providers: [] } }} />);
  fireEvent.press(screen.getByRole('button', { name: /^Forgot/ }));
  expect(screen.queryByLabelText('Password')).toBeNull();

  expect(pressBack()).toBe('handled');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expect(pressBack()).toBe('left');
});
