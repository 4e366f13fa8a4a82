import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type HomeTabParams = {
  Scan: undefined;
  Type: undefined;
  History: undefined;
};

export type RootStackParams = {
  FirstRun: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  /** `isNew` marks a lookup that was just started, as opposed to one opened from History. */
  Results: { lookupId: string; isNew?: boolean };
  LabelCapture: { lookupId: string };
  /** Adds typed label text to a lookup or, with `textIndex`, corrects one of its `userTexts`. */
  IngredientEntry: { lookupId: string; textIndex?: number };
  /** With `lookupId`, the text completes that lookup; without, it starts a new one. */
  OcrReview: { photoUri: string; lookupId?: string };
  Explanation: { lookupId: string };
  Settings: undefined;
  AllergenProfile: undefined;
  AiModel: undefined;
  DataSources: undefined;
  Disclaimer: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;

export type RootScreenProps<TRoute extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  TRoute
>;

export type HomeTabProps<TRoute extends keyof HomeTabParams> = CompositeScreenProps<
  BottomTabScreenProps<HomeTabParams, TRoute>,
  NativeStackScreenProps<RootStackParams>
>;
