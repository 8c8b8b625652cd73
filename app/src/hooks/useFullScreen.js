import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../context/ServicesContext';

/** Landscape full screen, while `isAvailable`. Going back leaves it before it leaves the screen. */
export function useFullScreen(isAvailable = true) {
  const { orientation } = useServices();
  const isFocused = useIsFocused();
  const [isActive, setIsActive] = useState(false);
  if (isActive && !(isAvailable && isFocused)) setIsActive(false);

  usePreventRemove(isActive, () => setIsActive(false));

  useEffect(() => {
    if (!isActive) return undefined;
    Keyboard.dismiss();
    orientation.lockLandscape();
    return () => {
      orientation.lockPortrait();
    };
  }, [isActive, orientation]);

  return { isActive, toggle: () => setIsActive(!isActive) };
}
