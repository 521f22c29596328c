import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Milliseconds. An unmounted modal no longer tells when it has gone. */
const DISMISSAL = 200;

let openSheets = 0;

/** False while the sheet that this one replaces is leaving: iOS can drop a modal that is presented meanwhile. */
export function useSheetTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(() => Platform.OS !== 'ios' || openSheets === 0);
  useEffect(() => {
    openSheets += 1;
    return () => void (openSheets -= 1);
  }, []);
  useEffect(() => {
    if (hasTurn) return;
    const timer = setTimeout(() => setHasTurn(true), DISMISSAL);
    return () => clearTimeout(timer);
  }, [hasTurn]);
  return hasTurn;
}
