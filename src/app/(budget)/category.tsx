import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CategoryScreen } from '../../features/budget/category-detail/category-screen';

export default function CategoryRoute(): ReactElement {
  const { categoryId, month } = useLocalSearchParams<{ categoryId?: string; month?: string }>();
  return <CategoryScreen categoryId={categoryId} month={month} />;
}
