import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { SegmentedControl } from '@/design-system/segmented-control';
import { getStandard, STANDARD_IDS, type StandardId } from '@/domain/exposure/standard';
import { useApplication, useSettings } from '@/features/common/application-context';
import { goBack } from '@/features/common/go-back';
import { NotFoundScreen } from '@/features/common/not-found-screen';
import { useFormatter } from '@/features/common/use-formatter';

import { StandardDetails } from './standard-details';
import { StandardsOverview } from './standards-overview';

const STANDARD_OPTIONS = STANDARD_IDS.map((value) => ({ value, label: getStandard(value).label }));

/** The route's standard, else the recording's, else the default; undefined for an unknown `id`. */
function useInitialStandardId(): StandardId | undefined {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { defaultStandardId } = useSettings();
  const session = useStore(useApplication().recorder.store, (state) => state.session);
  if (id === undefined) return session?.standardId ?? defaultStandardId;
  return STANDARD_IDS.find((standardId) => standardId === id);
}

export function StandardsScreen() {
  const { t } = useFormatter();
  const initialStandardId = useInitialStandardId();
  const [chosenStandardId, setChosenStandardId] = useState<StandardId>();
  const standardId = chosenStandardId ?? initialStandardId;
  if (standardId === undefined) return <NotFoundScreen />;

  return (
    <Screen header={<Header title={t('standards:title')} onBack={goBack} />}>
      <SegmentedControl
        accessibilityLabel={t('exposure:parameter.standard')}
        options={STANDARD_OPTIONS}
        value={standardId}
        onChange={setChosenStandardId}
      />
      <StandardDetails standard={getStandard(standardId)} />
      <StandardsOverview highlightedId={standardId} />
    </Screen>
  );
}
