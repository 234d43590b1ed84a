import type { ReactElement } from 'react';
import { Linking, Text as NativeText, Platform, StyleSheet, View, type TextStyle } from 'react-native';
import type { MarkdownBlock, MarkdownSpan } from '../../../core/reports/cards/parse-markdown';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useTapFilter } from '../../../ui/controls/use-tap-filter';
import { Text, type TextProps } from '../../../ui/elements/text';
import { showErrorToast } from '../../../ui/feedback/show-toast';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';

interface MarkdownOptions {
  textAlign: TextStyle['textAlign'];
  /** False within a button, where a link would be a nested control. */
  opensLinks: boolean;
}

export function MarkdownBlocks({
  blocks,
  options,
}: {
  blocks: MarkdownBlock[];
  options: MarkdownOptions;
}): ReactElement {
  return (
    <View style={useStyles().blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} options={options} />
      ))}
    </View>
  );
}

function Block({ block, options }: { block: MarkdownBlock; options: MarkdownOptions }): ReactElement {
  const styles = useStyles();
  switch (block.type) {
    case 'paragraph':
      return <Spans spans={block.spans} options={options} />;
    case 'heading':
      return (
        <Spans spans={block.spans} options={options} role="heading" variant={block.depth <= 2 ? 'title' : 'headline'} />
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <MarkdownBlocks blocks={block.blocks} options={options} />
        </View>
      );
    case 'listItem':
      return (
        <View style={styles.listItem}>
          <Text variant="secondary" color="textSecondary">
            {block.marker}
          </Text>
          <MarkdownBlocks blocks={block.blocks} options={options} />
        </View>
      );
    case 'table':
      return (
        <View>
          {block.rows.map((cells, rowIndex) => (
            <View key={rowIndex} style={[styles.tableRow, rowIndex > 0 && styles.rule]}>
              {cells.map((spans, index) => (
                <Spans
                  key={index}
                  spans={spans}
                  options={options}
                  style={[styles.tableCell, rowIndex === 0 && styles.bold]}
                />
              ))}
            </View>
          ))}
        </View>
      );
    case 'rule':
      return <View style={styles.rule} />;
  }
}

interface SpansProps extends Pick<TextProps, 'role' | 'variant' | 'style'> {
  spans: MarkdownSpan[];
  options: MarkdownOptions;
}

function Spans({
  spans,
  options: { textAlign, opensLinks },
  variant = 'secondary',
  role,
  style,
}: SpansProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const acceptTap = useTapFilter();
  const { maskText } = useMoneyFormatter();

  function getLinkProps(url: string): TextProps {
    return {
      role: 'link',
      onPress: (event) =>
        acceptTap(event) && Linking.openURL(url).catch(() => showErrorToast(t('No app can open this link.'))),
    };
  }

  return (
    <Text role={role} variant={variant} style={[{ textAlign }, style]}>
      {spans.map(({ text, isBold, isItalic, isStruckThrough, isCode, url }, index) => (
        // The design system's Text would reset the size and the weight that a span inherits.
        <NativeText
          key={index}
          {...(opensLinks && url !== undefined && getLinkProps(url))}
          style={[
            isBold && styles.bold,
            isItalic && styles.italic,
            isCode && styles.code,
            url !== undefined && styles.link,
            isStruckThrough && styles.struckThrough,
          ]}
        >
          {maskText(text)}
        </NativeText>
      ))}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  blocks: { flexShrink: 1, gap: SPACING.sm },
  quote: { paddingStart: SPACING.md, borderStartWidth: 3, borderColor: colors.separator },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  tableRow: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  tableCell: { flex: 1 },
  rule: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  bold: { fontWeight: '600' },
  italic: { fontStyle: 'italic' },
  struckThrough: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: Platform.select({ ios: 'ui-monospace', default: 'monospace' }),
    backgroundColor: colors.background,
  },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
