import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** The app is portrait, except for full-screen video. */
export const orientation = {
  lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
};
