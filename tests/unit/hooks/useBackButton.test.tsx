import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBackButton } from '@hooks/useBackButton';

type Routes = { First: undefined; Second: undefined };
type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const Stack = createNativeStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();
const onPress = jest.fn();
let listeners: BackListener[] = [];

function FirstScreen() {
  useBackButton(onPress);
  return null;
}

function SecondScreen() {
  return null;
}

/** Like Android, calls the newest listener first and stops at one that returns true. */
function pressBackButton() {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  act(() => void listeners.findLast(listener => listener(event)));
}

beforeEach(() => {
  onPress.mockClear();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners = [...listeners, listener];
    return { remove: () => (listeners = listeners.filter(other => other !== listener)) };
  });
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="First" component={FirstScreen} />
        <Stack.Screen name="Second" component={SecondScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});

it('takes the back button while the screen has focus', () => {
  pressBackButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('leaves the back button to a screen that covers it', () => {
  act(() => navigation.navigate('Second'));

  pressBackButton();

  expect(navigation.getCurrentRoute()?.name).toBe('First');
  expect(onPress).not.toHaveBeenCalled();
});
