import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Linking, View } from 'react-native';
import { linkingOptions, stateFromLink } from '../linking';

const Stack = createNativeStackNavigator();
const operator = { linkPrefix: 'https://meguri.example/' };
const Blank = () => <View />;

test('a link that arrives in the running app opens over what is on screen', async () => {
  const navigation = createNavigationContainerRef();
  const stack = () =>
    navigation.getRootState().routes.map(route => route.params?.workId ?? route.name);
  render(
    <NavigationContainer
      ref={navigation}
      linking={linkingOptions(operator)}
      initialState={stateFromLink(operator, 'meguri://works/first')}
    >
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={Blank} />
        <Stack.Screen name="Work" component={Blank} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const [, receive] = Linking.addEventListener.mock.lastCall;

  await act(async () => receive({ url: 'https://meguri.example/works/second' }));
  expect(stack()).toEqual(['Tabs', 'first', 'second']);

  await act(async () => receive({ url: 'meguri://jobs' }));
  expect(stack()).toEqual(['Tabs']);
});
