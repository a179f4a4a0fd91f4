import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Page } from '@/application/ports/storage';
import { AppText } from '@/design-system/app-text';
import { Button } from '@/design-system/button';
import { Gutter } from '@/design-system/gutter';
import { MenuRow } from '@/design-system/menu-row';
import { SearchField } from '@/design-system/search-field';
import { Section } from '@/design-system/section';
import { Sheet } from '@/design-system/sheet';
import { spacing } from '@/design-system/tokens';
import type { Session } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { QueryView } from '@/features/common/queries/query-view';
import { usePagedQuery } from '@/features/common/queries/use-paged-query';
import { useFormatter } from '@/features/common/use-formatter';

type SessionPickerProps = { onSelect: (session: Session) => unknown; onClose: () => void };

/** A searchable sheet of completed sessions. Render it only while it is open. */
export function SessionPicker({ onSelect, onClose }: SessionPickerProps) {
  const { library } = useApplication();
  const { t, formatDate, formatDb, formatShortDuration } = useFormatter();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(
    useCallback((page: Page) => library.listSessions({ search }, page), [library, search]),
  );

  function describeSession(session: Session): string {
    const date = formatDate(Date.parse(session.startedAt), session.utcOffsetMin);
    return [date, formatShortDuration(session.durationSec), session.site]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Sheet isVisible title={t('assessment:task.chooseSession')} onClose={onClose}>
      <Gutter style={styles.search}>
        <SearchField
          label={t('assessment:picker.search')}
          value={search}
          onChangeText={setSearch}
        />
      </Gutter>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Gutter>
              <AppText color="tertiary">{t('assessment:picker.empty')}</AppText>
            </Gutter>
          ) : (
            <Section>
              {items.map((session) => (
                <MenuRow
                  key={session.id}
                  title={session.name}
                  caption={describeSession(session)}
                  value={`${formatDb(session.leqDb)} ${t('units.dbA')}`}
                  accessory="none"
                  onPress={() => onSelect(session)}
                />
              ))}
              {query.hasMore && (
                <Button
                  variant="text"
                  label={t('assessment:picker.showMore')}
                  onPress={query.loadMore}
                />
              )}
            </Section>
          )
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: spacing.md } });
