import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { renderSignedIn } from '../../../../../test/support/render';
import { useShowWork } from '../publishing/useShowWork';

const Stack = createNativeStackNavigator();

const Work = ({ route }) => <Text>{route.params.workId}</Text>;

test('a work that is published under another screen is shown on the way back', () => {
  let form;
  function Post({ navigation }) {
    const [isPublished, setIsPublished] = useState(false);
    useShowWork('mine', isPublished);
    form = { navigation, finish: () => setIsPublished(true) };
    return null;
  }
  renderSignedIn(
    <Stack.Navigator>
      <Stack.Screen name="Post" component={Post} />
      <Stack.Screen name="Work" component={Work} />
    </Stack.Navigator>,
  );

  act(() => form.navigation.push('Work', { workId: 'linked' }));
  act(() => form.finish());
  expect(screen.getByText('linked')).toBeOnTheScreen();
  expect(screen.queryByText('mine')).toBeNull();

  act(() => form.navigation.dispatch({ type: 'POP', payload: { count: 1 } }));
  expect(screen.getByText('mine')).toBeOnTheScreen();
});
