import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../App';
import { cameraManager } from '../stores/cameraManager';
import { loadCollections } from '../stores/collection';
import { setPreference } from '../stores/preferences';
import { files } from './memoryFiles';

// The whole app renders, which a busy machine does not always manage within the default second.
configure({ asyncUtilTimeout: 30_000 });

/** An installed app with no records, past onboarding, whose server cannot be reached. Call it in `beforeEach`. */
export async function resetApp() {
  global.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  await cameraManager.close();
  files.clear();
  await AsyncStorage.clear();
  await loadCollections();
  await setPreference('onboarded', true);
}

/** Starts the whole app as a link to `path` would. */
export async function renderApp(path = '') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`camerafilmrecipe:///${path}`);
  render(<App />);
  await screen.findAllByRole('heading');
}
