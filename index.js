import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices({ backupUrl: process.env.EXPO_PUBLIC_BACKUP_URL });

registerRootComponent(() => createElement(App, { services }));
