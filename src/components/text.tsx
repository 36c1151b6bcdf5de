import { Children, type ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '@/constants/theme';
import { textStyleFor, type TextVariant } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorRole;
  /** Makes it a heading of this level for screen readers. */
  readonly heading?: 1 | 2 | 3;
  /** Screen readers speak it whenever it changes. */
  readonly live?: boolean;
}

/** A phone's Text drops `aria-live`. */
const LIVE_REGION = { [Platform.OS === 'web' ? 'aria-live' : 'accessibilityLiveRegion']: 'polite' };

export function Text({
  variant = 'body',
  color,
  heading,
  live,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const theme = useTheme();
  const text =
    typeof children === 'string'
      ? children
      : Children.toArray(children)
          .filter((child) => typeof child === 'string')
          .join('');
  useAnnouncement(live ? text : null);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...(live && LIVE_REGION)}
      style={[
        textStyleFor(variant, text),
        { color: theme[color ?? (variant === 'caption' ? 'muted' : 'text')] },
        style,
      ]}
      {...rest}
    >
      {children}
    </NativeText>
  );
}
