import { useEffect, useState } from 'react';
import { createMixer } from '../capture/createMixer';

/** Returns a mixer of the three streams, or null during the first render. */
export function useMixer(camera, screen, microphone) {
  const [mixer, setMixer] = useState(null);
  useEffect(() => {
    const created = createMixer();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The mixer must be closed on unmount, so an effect creates it.
    setMixer(created);
    return created.close;
  }, []);
  useEffect(() => {
    mixer?.setInputs({ camera, screen, microphone });
  }, [mixer, camera, screen, microphone]);
  return mixer;
}
