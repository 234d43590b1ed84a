import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { Figure } from '../../core/reports/figure';
import { Touchable, type TouchableProps } from '../../ui/controls/touchable';

interface FigureLinkProps extends Pick<TouchableProps, 'aria-label' | 'style' | 'children'> {
  figure: Figure;
  /** The title of the list. */
  title: string;
}

/** Opens the transactions that add up to `figure`. */
export function FigureLink({ figure, title, ...touchableProps }: FigureLinkProps): ReactElement {
  const router = useRouter();
  return (
    <Touchable
      {...touchableProps}
      accessibilityHint="Shows the transactions"
      onPress={() => router.navigate({ pathname: '/transactions', params: { title, ...figure.filter } })}
    />
  );
}
