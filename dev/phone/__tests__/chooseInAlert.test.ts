import { Alert } from 'react-native';
import { onEachPlatform } from '../../../test/support/phone/platforms';
import { chooseInAlert } from '../chooseInAlert';

const choices = { a: 'A', b: 'B', c: 'C', d: 'D', e: 'E' };
const alert = jest.spyOn(Alert, 'alert').mockImplementation();

onEachPlatform(os => {
  function press(label) {
    const buttons = alert.mock.lastCall[2].slice(0, os === 'android' ? 3 : Infinity);
    const button = buttons.find(({ text }) => text === label || text === 'More…');
    button.onPress();
    if (button.text !== label) {
      press(label);
    }
  }

  test('each of five choices can be reached, and so can Cancel', async () => {
    for (const [choice, label] of [...Object.entries(choices), [null, 'Cancel']]) {
      const answer = chooseInAlert({ title: 'Store', choices });
      press(label);
      expect(await answer).toBe(choice);
    }
  });

  test('dismissing the alert cancels', async () => {
    const answer = chooseInAlert({ title: 'Store', choices });
    alert.mock.lastCall[3].onDismiss();

    expect(await answer).toBeNull();
  });
});
