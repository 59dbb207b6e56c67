import { Platform } from 'react-native';

/**
 * App Review requires a permission's explanation to lead to the system prompt.
 * Google Play requires that the user can decline the explanation.
 */
export function canSkipSystemPrompt(): boolean {
  return Platform.OS !== 'ios';
}
