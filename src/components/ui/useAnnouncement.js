import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver say what a live region says elsewhere: iOS has none. It waits its turn, or the
 * name of the control that was just pressed would cut it off.
 * @param {string | undefined} text
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
