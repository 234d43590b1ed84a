import { Redirect, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { getStatementPath } from '../../core/foundation/links/get-statement-path';
import { useServices } from '../../hooks/runtime/use-services';

/** expo-sharing opens this route for shared text and files. Both screens ask before importing, because any app can share. */
export default function SharedContentRoute(): ReactElement {
  const { sharedTextSource, statementFileSource } = useServices();
  const [fileUri] = useState(() => statementFileSource.getSharedFileUri());
  const [text] = useState(() => sharedTextSource?.getSharedText() ?? '');
  useEffect(() => sharedTextSource?.clearSharedText(), [sharedTextSource]);
  if (fileUri !== null) {
    return <Redirect href={getStatementPath(fileUri) as Href} />;
  }
  return <Redirect href={{ pathname: '/paste-message', params: { text } }} />;
}
