import filterIcon from '@iconify-icons/material-symbols/tune';
import mapIcon from '@iconify-icons/material-symbols/map';
import searchOffIcon from '@iconify-icons/material-symbols/search-off';
import { NO_FILTER } from '@modules/city/filter/filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmergencyLines } from '@/components/emergency-lines';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { SPACE } from '@/constants/theme';
import { useFilterActions } from '@/features/filter/hooks/use-filter-actions';

import { linesAskedFor } from '../core/lines-asked-for';
import type { Findings } from '../hooks/use-finder';
import { useSearchActions } from '../hooks/use-search';
import { SearchIdeas } from './search-ideas';

interface ResultsHeaderProps {
  readonly typed: string;
  readonly findings: Findings;
  /** The list holds the matches that the filter hides, in place of those that it lets through. */
  readonly revealed: boolean;
  readonly onReveal: (reveal: boolean) => void;
}

/** What stands above the places found: a number to call, and why these places and not others. */
export function ResultsHeader({
  typed,
  findings: { query, nearQuery, shown, hidden },
  revealed,
  onReveal,
}: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation('search');
  const { change } = useFilterActions();
  const { submit } = useSearchActions();
  const lines = linesAskedFor(`${typed} ${query}`);

  return (
    <View style={styles.header}>
      {lines.length > 0 && (
        <Section title={t('inEmergency')}>
          <EmergencyLines only={lines} />
        </Section>
      )}
      {nearQuery !== null && (
        <Text color="muted" variant="small">
          {t('near', { typed, query })}
        </Text>
      )}
      {hidden.length > 0 && (
        <Notice
          actions={[
            {
              label: t(revealed ? 'hidden.hide' : 'hidden.show', { count: hidden.length }),
              onPress: () => onReveal(!revealed),
            },
            { label: t('hidden.clear'), onPress: () => change({ ...NO_FILTER, query }) },
          ]}
          icon={filterIcon}
          message={t(revealed ? 'hidden.showing' : 'hidden.count', { count: hidden.length })}
        />
      )}
      {shown.length > 0 && !revealed && (
        <View style={styles.summary}>
          <Text heading={2} live variant="caption">
            {t(nearQuery === null ? 'matches' : 'nearMatches', { count: shown.length })}
          </Text>
          <TextButton icon={mapIcon} label={t('showOnMap')} onPress={submit} />
        </View>
      )}
      {shown.length + hidden.length === 0 && (
        <>
          <EmptyState
            body={t('nothing.body')}
            icon={searchOffIcon}
            title={t('nothing.title', { typed })}
          />
          <SearchIdeas />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm },
  summary: {
    alignItems: 'center',
    columnGap: SPACE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
