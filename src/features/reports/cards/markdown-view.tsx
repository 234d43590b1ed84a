import type { ReactElement } from 'react';
import { MaskedTextField } from '../../../components/amounts/masked-text-field';
import { ChartCard } from '../../../components/charts/chart-card';
import type { MarkdownData, MarkdownMeta } from '../../../core/reports/cards/markdown-card';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Text } from '../../../ui/elements/text';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { useTranslator } from '../../../ui/use-translator';
import type { CardBodyProps, CardSettingsProps, CardView } from './card-view';
import { MarkdownBlocks } from './markdown-blocks';

const CONTENT_FIELD_STYLE = { minHeight: 160, textAlignVertical: 'top' } as const;

export const MARKDOWN_VIEW: CardView<MarkdownMeta, MarkdownData> = {
  icon: { ios: 'text.alignleft', material: 'notes' },
  Body: MarkdownBody,
  FullView: MarkdownFullView,
  Settings: MarkdownSettings,
};

function MarkdownBody({
  meta,
  data,
  opensLinks = false,
}: CardBodyProps<MarkdownMeta, MarkdownData> & { opensLinks?: boolean }): ReactElement {
  const t = useTranslator();
  if (data.blocks.length === 0 && !data.isTruncated) {
    return <Text color="textSecondary">{t('No text yet')}</Text>;
  }
  return (
    <>
      <MarkdownBlocks blocks={data.blocks} options={{ textAlign: meta.text_align, opensLinks }} />
      {data.isTruncated && (
        <Text variant="secondary" color="textSecondary">
          {t('This text is too long to show here. Read the rest in Actual.')}
        </Text>
      )}
    </>
  );
}

function MarkdownFullView({ meta, data }: CardBodyProps<MarkdownMeta, MarkdownData>): ReactElement {
  return (
    <ScrollScreen>
      <ChartCard>
        <MarkdownBody meta={meta} data={data} opensLinks />
      </ChartCard>
    </ScrollScreen>
  );
}

function MarkdownSettings({ meta, onChange }: CardSettingsProps<MarkdownMeta>): ReactElement {
  const t = useTranslator();
  return (
    <>
      <MaskedTextField
        label={t('Text in Markdown')}
        value={meta.content ?? ''}
        onChangeText={(content) => onChange({ content })}
        multiline
        style={CONTENT_FIELD_STYLE}
      />
      <SegmentedControl
        label={t('Alignment')}
        options={[
          { id: 'left', title: t('Left', { context: 'alignment' }) },
          { id: 'center', title: t('Center') },
          { id: 'right', title: t('Right', { context: 'alignment' }) },
        ]}
        selectedId={meta.text_align ?? 'left'}
        onSelect={(alignment) => onChange({ text_align: alignment })}
      />
    </>
  );
}
