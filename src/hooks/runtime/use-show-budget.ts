import { useRouter } from 'expo-router';

/** Returns a function that shows the Budget tab. It closes the screens that led to the budget, so Back leaves the app. */
export function useShowBudget(): (params?: { assignCategoryId: string }) => void {
  const router = useRouter();
  return (params) => {
    if (router.canDismiss()) {
      router.dismissAll();
    }
    router.dismissTo({ pathname: '/budget', params });
  };
}
