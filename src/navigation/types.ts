import type { Route } from '@hereabouts/contracts';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInParamList = {
  SignIn: undefined;
  LoginCode: { email: string };
};

export type TabParamList = {
  Home: undefined;
  Saved: undefined;
  Routes: undefined;
  Library: undefined;
  Settings: undefined;
};

export type RouteDraft = Pick<Route, 'name' | 'stopPlaceIds' | 'origin'>;

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Player: undefined;
  Map: { placeId?: string; routeId?: string } | undefined;
  PlaceDetail: { placeId: string };
  Search: { isChoosingRouteStart: boolean } | undefined;
  Ask: undefined;
  Camera: undefined;
  Report: { episodeId: string; sentenceIndex?: number };
  RouteDetail: { routeId: string };
  RouteEditor: { routeId?: string; draft?: RouteDraft } | undefined;
  SuggestRoute: { placeId?: string } | undefined;
  PastWalk: { walkId: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;
