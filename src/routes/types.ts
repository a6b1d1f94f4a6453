import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CardReference, LanguageCode, LineReference, PhraseSource } from '../domain/models';

export type TabParamList = {
  Live: undefined;
  Practice: undefined;
  Favourites: undefined;
  Settings: undefined;
};

export type RootParamList = {
  LanguageChoice: undefined;
  LocationExplainer: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  City: { cityId: string; cityName: string };
  PhraseList: PhraseSource;
  PhraseDetail: LineReference;
  Answer: LineReference;
  Show: LineReference;
  Listening: PhraseSource;
  Review: { languageCode: LanguageCode };
  HearPrices: { languageCode: LanguageCode };
  /** The lines of the scenario and the venue, when given, rank first. */
  Search: Partial<PhraseSource> & { languageCode: LanguageCode };
  Words: { languageCode: LanguageCode; topic?: string };
  Word: { languageCode: LanguageCode; wordId: string };
  Essentials: undefined;
  Cards: undefined;
  Person: { personId: string };
  Card: CardReference;
  Languages: undefined;
  Privacy: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>;
