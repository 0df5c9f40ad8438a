import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabRoutes = {
  /** A new `reveal` object makes the map go to that project. */
  Map: {reveal: {projectId: string}} | undefined;
  /** A new `search` object puts the cursor in the search field. */
  List: {search: object} | undefined;
  Favourites: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Detail: {projectId: string};
  Photos: {urls: string[]; index: number};
  Source: {url: string};
  /** With `turnOn`, picking the first district turns alerts on. */
  AlertDistricts: {turnOn: boolean};
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
