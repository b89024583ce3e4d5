import { toOutline } from '@meguri/domain/text/outline';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { standInAndroidBack } from '../../../../../test/support/phone/androidBack';
import { renderSignedIn } from '../../../../../test/support/render';
import { aWork } from '../../../../../test/support/workFields';
import { workKeys } from '../../../shared/services/workCache';
import { TextReaderScreen } from '../TextReaderScreen';

const Stack = createNativeStackNavigator();

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

function openVertical(body) {
  const work = aWork({ direction: 'vertical' });
  renderSignedIn(
    <GestureHandlerRootView>
      <Stack.Navigator>
        <Stack.Screen
          name="Text"
          component={TextReaderScreen}
          initialParams={{ workId: work.id }}
        />
      </Stack.Navigator>
    </GestureHandlerRootView>,
    {
      ports: { screenGuard: { setEnabled: jest.fn(), onScreenshot: jest.fn() } },
      cached: [
        [workKeys.one(work.id), work],
        [['content', work.id, 1, 'outline'], toOutline([body])],
        [['content', work.id, 1, 0], body],
      ],
    },
  );
}

test('a screen reader hears one vertical page at a time, and can turn it', async () => {
  openVertical(['その人々《ひとびと》、12人。', '二枚目', '三枚目'].join('\n[newpage]\n'));
  expect(await screen.findByRole('article')).toHaveAccessibleName('その人々、12人。');

  fireEvent.press(screen.getByRole('button', { name: 'Next page' }));

  expect(await screen.findByRole('article')).toHaveAccessibleName('二枚目');
});

test.each(['Appearance', 'Contents'])(
  "Android's Back closes %s, and only then leaves",
  async name => {
    const pressBack = standInAndroidBack();
    openVertical('[chapter:一]\n海が見えた。');
    fireEvent.press(await screen.findByRole('button', { name }));
    expect(screen.queryByRole('slider', { name: 'Position' })).toBeNull();

    expect(pressBack()).toBe('handled');

    expect(screen.getByRole('slider', { name: 'Position' })).toBeOnTheScreen();
    expect(pressBack()).toBe('left');
  },
);
