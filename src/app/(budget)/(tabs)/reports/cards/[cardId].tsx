import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CardScreen } from '../../../../../features/reports/dashboard/card-screen';

export default function CardRoute(): ReactElement {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  return <CardScreen key={cardId} cardId={cardId} />;
}
