import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeServices } from './src/platform/native/createNativeServices';

// Android can start a new activity, with a new launch file, in a running
// JavaScript runtime. Each root therefore has its own services.
function Root() {
  const [services] = useState(createNativeServices);
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
