import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { EditorScreen } from '@screens/EditorScreen';
import { ExportScreen } from '@screens/ExportScreen';
import { LibraryScreen } from '@screens/LibraryScreen';
import { PlayScreen } from '@screens/PlayScreen';
import { SettingsScreen } from '@screens/SettingsScreen';
import { useAppTheme } from '@styles/theme';

import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

/** A stroke or a trace that starts near the edge must not turn into iOS's back swipe. */
const WITHOUT_BACK_SWIPE = { gestureEnabled: false };

export function RootStack(): ReactElement {
  const { dark, colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={WITHOUT_BACK_SWIPE} />
        <Stack.Screen name="Play" component={PlayScreen} options={WITHOUT_BACK_SWIPE} />
        <Stack.Screen
          name="Export"
          component={ExportScreen}
          options={{
            presentation: 'containedTransparentModal',
            animation: isMotionReduced ? 'none' : 'fade',
          }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
