import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';

// This file and the bundle in dist/ are both one level below the package root.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

// Hind Madurai has Tamil, Latin and ₹, so one font serves names in either script.
const {resolve} = createRequire(import.meta.url);
export const FONT_PATHS = {
  regular: resolve(
    '@expo-google-fonts/hind-madurai/400Regular/HindMadurai_400Regular.ttf',
  ),
  bold: resolve(
    '@expo-google-fonts/hind-madurai/600SemiBold/HindMadurai_600SemiBold.ttf',
  ),
};
