/** The colours of the sign-in scene: day in the light theme, night in the dark one. */
export const sceneColors = {
  light: {
    skyTop: '#0A47A8',
    skyBottom: '#1A73E8',
    sun: '#FFD27A',
    farWave: '#5AA0F8',
    nearWave: '#A8CBFA',
    mainsail: '#FFFFFF',
    jib: '#DCE9FD',
    hull: '#0A2F6E',
  },
  dark: {
    skyTop: '#071B3D',
    skyBottom: '#0F4596',
    sun: '#FCE9BE',
    farWave: '#2462B8',
    nearWave: '#1B406F',
    mainsail: '#EDF1F7',
    jib: '#B4CBEE',
    hull: '#06152E',
  },
};
