import { createContext, use } from 'react';

import { COLORS, type Colors, type ColorScheme } from '@/lib/theme/colors';

/** The root provides the device's scheme; a surface that is dark in both themes provides `dark`. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}
