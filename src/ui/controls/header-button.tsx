import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './button';
import { MAX_BAR_FONT_SCALE } from '../theme/theme';

/** A text button in the header of a screen or a sheet. */
export function HeaderButton(props: Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'>): ReactElement {
  return <Button {...props} variant="plain" maxFontScale={MAX_BAR_FONT_SCALE} />;
}
