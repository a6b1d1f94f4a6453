import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CardsScreen } from '../features/cards/screens/CardsScreen';
import { PersonScreen } from '../features/cards/screens/PersonScreen';
import { EssentialsScreen } from '../features/essentials/screens/EssentialsScreen';
import { ListeningScreen } from '../features/listening/screens/ListeningScreen';
import { LanguageChoiceScreen } from '../features/onboarding/screens/LanguageChoiceScreen';
import { LocationExplainerScreen } from '../features/onboarding/screens/LocationExplainerScreen';
import { PhraseDetailScreen } from '../features/phrases/screens/PhraseDetailScreen';
import { PhraseListScreen } from '../features/phrases/screens/PhraseListScreen';
import { CityScreen } from '../features/practice/screens/CityScreen';
import { HearPricesScreen } from '../features/prices/screens/HearPricesScreen';
import { ReviewScreen } from '../features/review/screens/ReviewScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { LanguagesScreen } from '../features/settings/screens/LanguagesScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { CardScreen } from '../features/show/screens/CardScreen';
import { ShowScreen } from '../features/show/screens/ShowScreen';
import { WordScreen } from '../features/words/screens/WordScreen';
import { WordsScreen } from '../features/words/screens/WordsScreen';
import type { RootParamList } from '../routes/types';
import { useRuntime } from '../runtime/useRuntime';
import { useSetting } from '../runtime/useSettings';
import { motion } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { TabNavigator } from './TabNavigator';
import { usePhraseLinks } from './usePhraseLinks';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { player } = useRuntime();
  const isOnboarded = useSetting('locationPrompted');
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<RootParamList>();
  const [isReady, setIsReady] = useState(false);
  usePhraseLinks(navigation, isReady && isOnboarded);
  const showOptions = {
    animation: isMotionReduced ? 'none' : 'fade',
    statusBarStyle: 'light',
  } as const;

  return (
    <NavigationContainer
      ref={navigation}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
      onReady={() => setIsReady(true)}
      onStateChange={player.stop}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'simple_push',
          animationDuration: motion.pushMs,
          statusBarStyle: isDark ? 'light' : 'dark',
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="City" component={CityScreen} />
            <Stack.Screen name="PhraseList" component={PhraseListScreen} />
            <Stack.Screen name="PhraseDetail" component={PhraseDetailScreen} />
            <Stack.Screen name="Answer" component={PhraseDetailScreen} />
            <Stack.Screen name="Show" component={ShowScreen} options={showOptions} />
            <Stack.Screen name="Listening" component={ListeningScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="HearPrices" component={HearPricesScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Words" component={WordsScreen} />
            <Stack.Screen name="Word" component={WordScreen} />
            <Stack.Screen name="Essentials" component={EssentialsScreen} />
            <Stack.Screen name="Cards" component={CardsScreen} />
            <Stack.Screen name="Person" component={PersonScreen} />
            <Stack.Screen name="Card" component={CardScreen} options={showOptions} />
            <Stack.Screen name="Languages" component={LanguagesScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="LanguageChoice" component={LanguageChoiceScreen} />
            <Stack.Screen name="LocationExplainer" component={LocationExplainerScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
