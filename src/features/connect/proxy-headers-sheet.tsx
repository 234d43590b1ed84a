import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_PROXY_HEADER_COUNT, parseProxyHeaders, type ProxyHeader } from '../../core/server/proxy-headers';
import { useSheetCancellation } from '../../hooks/input/use-sheet-cancellation';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { Text } from '../../ui/elements/text';
import { TextField } from '../../ui/controls/text-field';
import { RADIUS, SPACING } from '../../ui/theme/theme';

interface ProxyHeadersSheetProps {
  headers: ProxyHeader[];
  onSave: (headers: ProxyHeader[]) => void;
  onClose: () => void;
}

const BLANK_HEADER: ProxyHeader = { name: '', value: '' };

export function ProxyHeadersSheet({ headers, onSave, onClose }: ProxyHeadersSheetProps): ReactElement {
  const styles = useStyles();
  const [editedRows, setEditedRows] = useState<ProxyHeader[] | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const cancelEditing = useSheetCancellation(editedRows !== null, onClose);
  const rows = editedRows ?? (headers.length > 0 ? headers : [BLANK_HEADER]);
  const result = parseProxyHeaders(rows);
  const rowErrors = isSubmitted && result.status === 'invalid' ? result.rowErrors : [];

  function updateRow(rowIndex: number, patch: Partial<ProxyHeader>): void {
    setEditedRows(rows.map((row, index) => (index === rowIndex ? { ...row, ...patch } : row)));
  }

  function saveHeaders(): void {
    setIsSubmitted(true);
    if (result.status === 'valid') {
      onSave(result.headers);
      onClose();
    }
  }

  return (
    <Sheet title="Proxy Headers" onClose={cancelEditing} action={{ label: 'Save', onPress: saveHeaders }}>
      <ScrollScreen>
        <Text variant="secondary" color="textSecondary">
          If a proxy such as Cloudflare Access guards your server, add the headers that let this app through. They are
          sent to your server’s address only.
        </Text>
        {rows.map((row, index) => (
          <View key={index} style={styles.card}>
            <View style={styles.fields}>
              <TextField
                label={`Header ${index + 1} name`}
                placeholder="CF-Access-Client-Id"
                value={row.name}
                onChangeText={(name) => updateRow(index, { name })}
                error={rowErrors[index]?.name}
                autoCapitalize="none"
                autoCorrect={false}
              />
              <TextField
                label={`Header ${index + 1} value`}
                value={row.value}
                onChangeText={(value) => updateRow(index, { value })}
                error={rowErrors[index]?.value}
                secureTextEntry
                autoCapitalize="none"
                autoComplete="off"
              />
            </View>
            <IconButton
              label={`Remove header ${index + 1}`}
              icon={ICONS.delete}
              color="negative"
              onPress={() => setEditedRows(rows.filter((_, otherIndex) => otherIndex !== index))}
            />
          </View>
        ))}
        {rows.length < MAX_PROXY_HEADER_COUNT && (
          <Button variant="secondary" label="Add Header" onPress={() => setEditedRows([...rows, BLANK_HEADER])} />
        )}
      </ScrollScreen>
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
