import { CATEGORIES } from '@modules/city/categories';
import type { Kind } from '@modules/city/kinds';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { Icon } from './icon';

interface KindDiscProps {
  readonly kind: Pick<Kind, 'category' | 'icon'>;
  readonly size?: number;
}

/** A kind's icon on its category's colour, as on the map. */
export function KindDisc({ kind, size = 32 }: KindDiscProps): ReactElement {
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: CATEGORIES[kind.category].color, height: size, width: size },
      ]}
    >
      <Icon color="onColor" glyph={kind.icon} size={Math.round(size * 0.3) * 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: RADIUS.round, justifyContent: 'center' },
});
