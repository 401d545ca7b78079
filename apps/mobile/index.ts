import './global.css';

import { registerRootComponent } from 'expo';

import { createApp } from '~/create-app';
import { createNativeServices } from '~/native';

registerRootComponent(createApp(createNativeServices()));
