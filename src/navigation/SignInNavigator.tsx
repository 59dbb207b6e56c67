import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { LoginCodeScreen } from '../screens/SignIn/LoginCodeScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import type { SignInParamList } from './types';
import { useScreenOptions } from './useScreenOptions';

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInNavigator(): ReactElement {
  const screenOptions = useScreenOptions('default');
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="LoginCode" component={LoginCodeScreen} />
    </Stack.Navigator>
  );
}
