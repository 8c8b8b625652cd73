import { createContext } from 'react';
import { maxFontScale } from '../../styles';

/** Its `value` limits the font scale of every Text inside, for a frame that cannot grow or scroll. */
export const FontScaleLimit = createContext(maxFontScale);
