import { StyleSheet } from 'react-native-unistyles';
import { PALETTES } from './palettes';

type Palettes = typeof PALETTES;

declare module 'react-native-unistyles' {
  export interface UnistylesThemes extends Palettes {}
}

StyleSheet.configure({ themes: PALETTES, settings: { initialTheme: 'green-dark' } });
