import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetContent, WidgetRow } from '../../core/integrations/widgets/widget-content';

/**
 * The layout of every iOS widget. The `widget` directive compiles it to source text that the widget extension runs, so
 * it can use only its parameters and the names that @expo/ui exports. Its colors repeat those of src/ui/theme.ts.
 */
export function WidgetLayout(content: WidgetContent, environment: WidgetEnvironment): ReactElement {
  'widget';
  const family = environment.widgetFamily ?? 'systemSmall';
  const isLockScreen = family === 'accessoryRectangular';
  const isNarrow = isLockScreen || family === 'systemSmall';
  const colors =
    environment.colorScheme === 'dark' || isLockScreen
      ? { surface: '#1B1B23', neutral: '#F3F3F7', accent: '#C49BFA', positive: '#5FD6AE', negative: '#FF8F96' }
      : { surface: '#FFFFFF', neutral: '#1B1B22', accent: '#7A14CF', positive: '#0B6E56', negative: '#BE1428' };
  const secondaryStyle = foregroundStyle({ type: 'hierarchical', style: 'secondary' });
  const textStyle = isNarrow ? 'footnote' : 'subheadline';
  const maxRowCounts: Record<string, number> = { accessoryRectangular: content.headline ? 0 : 2, systemLarge: 8 };
  const rows = content.rows.slice(0, maxRowCounts[family] ?? 4);
  const rowSpacing = family === 'systemLarge' ? 18 : 4;

  const renderAmount = (row: WidgetRow, amountTextStyle: typeof textStyle | 'title' | 'headline'): ReactElement => (
    <Text
      modifiers={[
        font({ textStyle: amountTextStyle, weight: 'semibold' }),
        monospacedDigit(),
        foregroundStyle(isLockScreen ? colors.neutral : colors[row.tone]),
        lineLimit(1),
        minimumScaleFactor(0.5),
        layoutPriority(1),
        privacySensitive(),
      ]}
    >
      {row.amountText}
    </Text>
  );

  const renderRow = (row: WidgetRow, index: number): ReactElement => {
    const line = (
      <HStack key={index} spacing={0}>
        <Text modifiers={[font({ textStyle }), foregroundStyle(colors.neutral), lineLimit(1)]}>{row.label}</Text>
        <Spacer minLength={6} />
        {renderAmount(row, textStyle)}
      </HStack>
    );
    // The rows of a narrow widget are too small to tap separately.
    return isNarrow ? (
      line
    ) : (
      <Link key={index} destination={row.url}>
        {line}
      </Link>
    );
  };

  return (
    <VStack
      alignment="leading"
      spacing={isLockScreen ? 0 : 6}
      modifiers={[containerBackground(colors.surface, 'widget'), widgetURL(content.url)]}
    >
      <HStack>
        <Text modifiers={[font({ textStyle, weight: 'semibold' }), foregroundStyle(colors.accent), lineLimit(1)]}>
          {content.title}
        </Text>
        <Spacer minLength={0} />
      </HStack>
      {content.headline && (
        <VStack alignment="leading" spacing={0}>
          <Text modifiers={[font({ textStyle: 'caption' }), secondaryStyle]}>{content.headline.label}</Text>
          {renderAmount(content.headline, isLockScreen ? 'headline' : 'title')}
        </VStack>
      )}
      <VStack alignment="leading" spacing={isLockScreen ? 0 : rowSpacing}>
        {rows.map(renderRow)}
      </VStack>
      {content.message && <Text modifiers={[font({ textStyle }), secondaryStyle]}>{content.message}</Text>}
      <Spacer minLength={0} />
    </VStack>
  );
}
