import { useWindowDimensions } from 'react-native';

/** How much larger than normal the member has set text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
