import callIcon from '@iconify-icons/material-symbols/call';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { RADIUS } from '@/constants/theme';

import { SosHelp } from './sos-help';

export function SosButton(): ReactElement {
  const { t } = useTranslation('nearby');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        aria-label={t('sos.label')}
        icon={callIcon}
        label={t('sos.button')}
        onPress={() => setOpen(true)}
        style={styles.pill}
        variant="danger"
      />
      {open && (
        <Sheet onClose={() => setOpen(false)} title={t('sos.title')}>
          <SosHelp />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.round, minHeight: 50 },
});
