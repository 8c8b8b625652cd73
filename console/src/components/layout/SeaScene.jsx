import { sceneColors } from '@ashore/common/styles/illustration.js';
import { useTheme } from '../../context/ThemeContext';

/** The app's sign-in scene, drawn for a tall panel. */
export function SeaScene({ className }) {
  const scene = sceneColors[useTheme().isDark ? 'dark' : 'light'];
  return (
    <svg
      className={className}
      style={{ background: `linear-gradient(${scene.skyTop}, ${scene.skyBottom})` }}
      viewBox="0 0 720 360"
      preserveAspectRatio="xMidYMax meet"
      aria-hidden
    >
      <circle cx="540" cy="170" r="76" fill={scene.sun} />
      <path d="M0 214c120-46 220-36 350-6s250 30 370-14v166H0z" fill={scene.farWave} />
      <path d="M244 60c52 44 86 104 92 168h-92z" fill={scene.mainsail} />
      <path d="M232 104c-34 36-54 78-58 124h58z" fill={scene.jib} />
      <path d="M156 240h196l-30 44H186z" fill={scene.hull} />
      <path d="M0 286c130-40 240-22 360-4s240 10 360-14v92H0z" fill={scene.nearWave} />
    </svg>
  );
}
