import { useState, type ReactElement } from 'react';
import type { ProxyHeader } from '../../core/server/proxy-headers';
import { ListRow } from '../../ui/lists/list-row';
import { ProxyHeadersSheet } from './proxy-headers-sheet';

interface ProxyHeadersRowProps {
  headers: ProxyHeader[];
  onChange: (headers: ProxyHeader[]) => void;
}

export function ProxyHeadersRow({ headers, onChange }: ProxyHeadersRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Proxy Headers"
        icon={{ ios: 'network', material: 'lan' }}
        value={headers.length === 0 ? 'None' : String(headers.length)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ProxyHeadersSheet headers={headers} onSave={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
