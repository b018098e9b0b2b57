import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ExhibitFilter } from '@/domain/exhibits/exhibitFilter';

export type TabParamList = {
  Gallery: { year?: number } | undefined;
  Patterns: undefined;
  BeforeYouBuy: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Capture: undefined;
  EditExhibit: { exhibitId: string; section?: 'photo' | 'priceAndDates' };
  ExhibitDetail: { exhibitId: string };
  ExhibitList: { filter: ExhibitFilter };
  Pedestal: { exhibitId: string };
  AdjustPedestal: { exhibitId: string };
  ReviewPrompt: { reviewId?: string } | undefined;
  YearInReview: { year: number };
  RecoveryCode: undefined;
  RestoreMuseum: undefined;
  ExportMuseum: undefined;
  ImportMuseum: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
