import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { GeoPoint } from '../domain/geo';
import type { BlockKind } from '../domain/payloads';
import type { Block } from '../domain/records';
import type { ClipboardContent } from '../services/clipboard';
import type { MapCamera } from '../services/mapView';
import type { SharedFile } from '../services/shareSheet';

/** A `dayId` of `null` means Trip Info. `block` is the version that the editor opens. */
export type BlockEditorParams = {
  tripId: string;
  /** Set by the map picker when it returns. */
  pickedPoint?: GeoPoint;
} & (
  | { mode: 'add'; dayId: string | null; kind: BlockKind }
  | { mode: 'paste'; dayId: string | null; content: ClipboardContent }
  | { mode: 'edit'; block: Block }
);

export interface SignInParams {
  /** What the account is needed for. */
  reason: 'share' | 'join' | 'sync' | 'account';
  inviteCode?: string;
}

export type TabRoutes = {
  Trips: undefined;
  Settings: undefined;
};

/** Screens that slide in from the side. `blockId` scrolls to that block. */
export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TripDetail: { tripId: string; blockId?: string };
  Search: undefined;
  RecentlyDeleted: undefined;
  Privacy: undefined;
  CrashLog: undefined;
  About: undefined;
  DayDetail: { tripId: string; dayId: string; blockId?: string };
  Share: { tripId: string };
  CloudSync: undefined;
};

/** Sheets and full-screen views, which open above the main screens. */
export type RootRoutes = {
  Main: NavigatorScreenParams<MainRoutes> | undefined;
  NewTrip: undefined;
  RenameTrip: { tripId: string };
  ChangeCover: { tripId: string };
  EditDates: { tripId: string };
  DuplicateTrip: { tripId: string };
  /** `field` is active when the form opens. */
  EditDay: { tripId: string; dayId: string; field: 'label' | 'date' };
  BlockEditor: BlockEditorParams;
  ImageViewer: { tripId: string; blockId: string };
  SignIn: SignInParams;
  DisplayName: undefined;
  Join: { code?: string } | undefined;
  /** Preselects `dayId`, or else the whole trip. */
  Export: { tripId: string; dayId?: string };
  PdfPreview: { file: SharedFile };
  /** Opens with a pin at `point`, and returns to the editor of `editorParams`. */
  MapPicker: { editorParams: BlockEditorParams; camera: MapCamera; point?: GeoPoint };
  /** Shows one block, one day, or else the whole trip. */
  MapViewer: { tripId: string; dayId?: string; blockId?: string };
};

type AppRoutes = MainRoutes & RootRoutes;

export interface ScreenProps<Name extends keyof AppRoutes> {
  route: RouteProp<AppRoutes, Name>;
}

/** A sheet reaches a main screen through `popTo('Main', { screen, params })`. */
export function useAppNavigation(): StackNavigationProp<AppRoutes> {
  return useNavigation();
}
