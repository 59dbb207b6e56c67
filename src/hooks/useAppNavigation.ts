import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParamList } from '../navigation/types';

/** Typed navigation on the screens of a signed-in user. */
export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
