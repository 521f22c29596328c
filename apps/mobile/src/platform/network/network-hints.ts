import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo tests the connection by calling Google. Our own calls tell us more.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (listener: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
