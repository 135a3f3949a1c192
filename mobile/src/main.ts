import './core/device/plainHttp';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { keepShellOffline } from './core/device/offlineShell';

registerRootComponent(App);
keepShellOffline();
