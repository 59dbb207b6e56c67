import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AskScreen } from '../screens/Ask/AskScreen';
import { CameraScreen } from '../screens/Camera/CameraScreen';
import { PastWalkScreen } from '../screens/Library/PastWalkScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetail/PlaceDetailScreen';
import { PlayerScreen } from '../screens/Player/PlayerScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { RouteDetailScreen } from '../screens/Routes/RouteDetailScreen';
import { RouteEditorScreen } from '../screens/Routes/RouteEditorScreen';
import { SuggestRouteScreen } from '../screens/Routes/SuggestRouteScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';
import { useScreenOptions } from './useScreenOptions';

const Stack = createNativeStackNavigator<StackParamList>();

export function MainNavigator(): ReactElement {
  const pushOptions = useScreenOptions('default');
  const slideUpOptions = useScreenOptions('slide_from_bottom');
  return (
    <Stack.Navigator screenOptions={pushOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
      <Stack.Screen name="SuggestRoute" component={SuggestRouteScreen} />
      <Stack.Screen name="PastWalk" component={PastWalkScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenOptions={slideUpOptions}>
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="Ask" component={AskScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
