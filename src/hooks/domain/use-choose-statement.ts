import { useRouter, type Href } from 'expo-router';
import { describeError } from '../../core/foundation/errors/describe-error';
import { getStatementPath } from '../../core/foundation/links/get-statement-path';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { useTranslator } from '../../ui/use-translator';
import { useExclusiveMutation } from '../data/use-exclusive-mutation';
import { useServices } from '../runtime/use-services';

/** Returns a function that shows the system's file picker, and opens the picked file for import into `accountId`. */
export function useChooseStatement(accountId?: string): () => void {
  const t = useTranslator();
  const router = useRouter();
  const { statementFileSource } = useServices();
  const { mutate: pickFile } = useExclusiveMutation({
    mutationFn: () => statementFileSource.pickFileUri(),
    onSuccess(uri) {
      if (uri !== null) {
        router.navigate(getStatementPath(uri, accountId) as Href);
      }
    },
    onError: (error) => showErrorToast(describeError(t, error)),
  });
  return () => pickFile();
}
