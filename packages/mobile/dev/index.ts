import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/createRootComponent';

import { createDevServices } from './createDevServices';

registerRootComponent(createRootComponent(createDevServices()));
