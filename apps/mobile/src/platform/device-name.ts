import { Platform } from 'react-native';

export const deviceName = (): string => (Platform.OS === 'ios' ? 'iOS' : 'Android');
