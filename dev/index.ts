import './global.css';

import { registerRootComponent } from 'expo';

import { createApp } from '~/create-app';

import { createBrowserServices } from './browser';

registerRootComponent(createApp(createBrowserServices()));
