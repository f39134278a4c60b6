import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';
import { MOTION_MS, palettes } from './tokens';

/** @import { Colors } from './tokens' */

export const ThemeContext = createContext({
  colors: palettes.light,
  isDark: false,
  motionMs: MOTION_MS,
});

export const useTheme = () => useContext(ThemeContext);

/** The theme that the system's settings ask for. `motionMs` is 0 under reduced motion. */
export function useSystemTheme() {
  const isDark = useColorScheme() === 'dark';
  const [isStill, setIsStill] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsStill);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsStill);
    return () => subscription.remove();
  }, []);

  return useMemo(
    () => ({
      colors: isDark ? palettes.dark : palettes.light,
      isDark,
      motionMs: isStill ? 0 : MOTION_MS,
    }),
    [isDark, isStill],
  );
}

/**
 * Makes a hook for a style sheet that uses colours. Each palette's sheet is built once.
 * @template {StyleSheet.NamedStyles<any>} Styles
 * @param {(colors: Colors) => Styles & StyleSheet.NamedStyles<any>} build
 * @returns {() => Styles}
 */
export function themedStyles(build) {
  const light = StyleSheet.create(build(palettes.light));
  const dark = StyleSheet.create(build(palettes.dark));
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}
