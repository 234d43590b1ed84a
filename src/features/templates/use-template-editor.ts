import { useRouter } from 'expo-router';

/** Returns a function that opens the template editor of `categoryId`. */
export function useTemplateEditor(): (categoryId: string) => void {
  const router = useRouter();
  return (categoryId) => router.navigate({ pathname: '/edit-template', params: { categoryId } });
}
