import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/native/createNativeServices';

/** MainActivity.kt and AppDelegate.swift pass `apiBaseUrl` from the build configuration. */
const Root = ({apiBaseUrl}) => {
  const [services] = useState(() => createNativeServices(apiBaseUrl));
  return <App services={services} />;
};

AppRegistry.registerComponent(appName, () => Root);
