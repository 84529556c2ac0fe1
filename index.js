// Hermes has no crypto.getRandomValues, which ids are made from.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App.js';
import app from './app.json';

AppRegistry.registerComponent(app.name, () => App);
