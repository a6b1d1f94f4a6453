import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { view } from './storybook.requires';

const StorybookRoot = view.getStorybookUI({ storage: AsyncStorage });

AppRegistry.registerComponent(appName, () => StorybookRoot);
