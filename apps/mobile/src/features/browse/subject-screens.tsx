import { moods } from '@caesura/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countryName, languageName } from '@/i18n/names';
import { LostScreen } from '@/ui/lost-screen';
import { ListScreen } from './list-screen';

export function MoodScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ mood: string }>();
  const mood = moods.find((known) => known === params.mood);
  return mood ? <ListScreen title={t(`moods.${mood}`)} subject={{ mood }} /> : <LostScreen />;
}

export function CountryScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <ListScreen title={countryName(code)} subject={{ countryCode: code }} />;
}

export function LanguageScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <ListScreen title={languageName(code)} subject={{ language: code }} />;
}

export function SeasonalScreen(): ReactNode {
  const { t } = useTranslation();
  return <ListScreen title={t('seasonal.title')} subject={{ collection: 'seasonal' }} />;
}
