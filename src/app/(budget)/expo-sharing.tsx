import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/runtime/use-services';

/** expo-sharing opens this route for shared text. The form asks before importing, because any app can share text. */
export default function SharedTextRoute(): ReactElement {
  const { sharedTextSource } = useServices();
  const [text] = useState(() => sharedTextSource?.getSharedText() ?? '');
  useEffect(() => sharedTextSource?.clearSharedText(), [sharedTextSource]);
  return <Redirect href={{ pathname: '/paste-message', params: { text } }} />;
}
