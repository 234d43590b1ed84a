import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_PROXY_HEADER_COUNT, parseProxyHeaders, type ProxyHeader } from '../../core/server/proxy-headers';
import { useForm } from '../../hooks/input/use-form';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { TextField } from '../../ui/controls/text-field';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

const EXAMPLE_HEADER_NAME = 'CF-Access-Client-Id';
const BLANK_HEADER: ProxyHeader = { name: '', value: '' };

interface ProxyHeadersRowProps {
  headers: ProxyHeader[];
  onChange: (headers: ProxyHeader[]) => void;
}

export function ProxyHeadersRow({ headers, onChange }: ProxyHeadersRowProps): ReactElement {
  const t = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('Proxy Headers')}
        icon={{ ios: 'network', material: 'lan' }}
        value={headers.length === 0 ? t('None') : String(headers.length)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ProxyHeadersSheet headers={headers} onSave={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface ProxyHeadersSheetProps {
  headers: ProxyHeader[];
  onSave: (headers: ProxyHeader[]) => void;
  onClose: () => void;
}

function ProxyHeadersSheet({ headers, onSave, onClose }: ProxyHeadersSheetProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [editedRows, setEditedRows] = useState<ProxyHeader[] | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { cancelForm } = useForm(editedRows !== null, onClose);
  const rows = editedRows ?? (headers.length > 0 ? headers : [BLANK_HEADER]);
  const result = parseProxyHeaders(t, rows);
  const rowErrors = isSubmitted && !result.isOk ? result.rejection : [];

  function updateRow(rowIndex: number, patch: Partial<ProxyHeader>): void {
    setEditedRows(rows.map((row, index) => (index === rowIndex ? { ...row, ...patch } : row)));
  }

  function saveHeaders(): void {
    setIsSubmitted(true);
    if (result.isOk) {
      onSave(result.value);
      onClose();
    }
  }

  return (
    <Sheet title={t('Proxy Headers')} onClose={cancelForm}>
      <ScrollScreen>
        <Text variant="secondary" color="textSecondary">
          {t(
            'If a proxy such as Cloudflare Access guards your server, add the headers that let this app through. They are sent to your server’s address only.',
          )}
        </Text>
        {rows.map((row, index) => (
          <View key={index} style={styles.card}>
            <View style={styles.fields}>
              <TextField
                label={t('Header {{number}} name', { number: index + 1 })}
                placeholder={EXAMPLE_HEADER_NAME}
                value={row.name}
                onChangeText={(name) => updateRow(index, { name })}
                error={rowErrors[index]?.name}
                autoCapitalize="none"
                autoCorrect={false}
              />
              <TextField
                label={t('Header {{number}} value', { number: index + 1 })}
                value={row.value}
                onChangeText={(value) => updateRow(index, { value })}
                error={rowErrors[index]?.value}
                secureTextEntry
                autoCapitalize="none"
                autoComplete="off"
              />
            </View>
            <IconButton
              label={t('Remove header {{number}}', { number: index + 1 })}
              icon={ICONS.delete}
              color="negative"
              onPress={() => setEditedRows(rows.filter((_, otherIndex) => otherIndex !== index))}
            />
          </View>
        ))}
        {rows.length < MAX_PROXY_HEADER_COUNT && (
          <Button variant="secondary" label={t('Add Header')} onPress={() => setEditedRows([...rows, BLANK_HEADER])} />
        )}
      </ScrollScreen>
      <SavePanel onSave={saveHeaders} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.lg,
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  fields: { flex: 1, gap: SPACING.md },
}));
