// Defines `crypto.getRandomValues`, which uuid needs and Hermes lacks. It must load first.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerRootComponent(DevApp);
