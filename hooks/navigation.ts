import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { PickedFile } from '@/services/device/FilePicker';

export type TabParams = {
  Files: undefined;
  Tools: undefined;
  Settings: undefined;
};

/** A document is unlocked before any screen is opened for it. */
interface DocumentParams {
  documentId: string;
}

export type PageTool = 'split' | 'reorder' | 'rotate' | 'crop' | 'extract' | 'delete';

/** Every route and its parameters. Features reach each other only through these. */
export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Compress: DocumentParams & { mode?: 'oneTap' | 'target' };
  CompressionPreview: DocumentParams;
  Compare: { pageIndex: number };
  Editor: DocumentParams & { tool?: PageTool };
  Crop: DocumentParams & { pageIndexes: number[] };
  Merge: undefined;
  Protect: DocumentParams;
  Reader: DocumentParams & { pageIndex?: number };
  Annotate: DocumentParams & { pageIndex?: number; tool?: 'highlight' | 'textBox' };
  Watermark: DocumentParams;
  PageNumbers: DocumentParams;
  Sign: DocumentParams;
  NewSignature: undefined;
  SignatureLibrary: undefined;
  SignatureDetails: DocumentParams;
  Certificates: undefined;
  Scanner: { retakePageId?: string } | undefined;
  ScanAdjust: { pageId?: string } | undefined;
  Convert: { files?: PickedFile[] } | undefined;
  Export: DocumentParams & { group?: 'text' | 'pages' | 'images' };
  Batch: { files?: PickedFile[] } | undefined;
  Unlock: undefined;
  Language: undefined;
  TimeServer: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

/** A feature's `screens.ts` exports its part of this table. */
export type ScreenTable = { [Name in RouteName]: ComponentType<ScreenProps<Name>> };

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function getRouteDocumentId({ params }: { params?: object }): string | undefined {
  return (params as Partial<DocumentParams> | undefined)?.documentId;
}
