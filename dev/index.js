import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createDevController } from './createDevController';
import { DevApp } from './DevApp';

// Some native modules throw when a browser evaluates them, so each side is loaded on demand.
const services =
  Platform.OS === 'web'
    ? require('./browser/createBrowserServices').createBrowserServices()
    : require('./createPhoneServices').createPhoneServices();

const controller = createDevController(services);

// Playwright loads scenarios through this global.
globalThis.devController = controller;

registerRootComponent(() => createElement(DevApp, { controller }));
