import { useState, type ReactElement } from 'react';

import { Column } from '../../components/Column';
import { FailureState } from '../../components/FailureState';
import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { Storage } from '../../storage/openStorage';
import { useStorageQuery } from '../../store/useStorageQuery';

interface FormLoaderProps<Data> {
  title: string;
  load: (storage: Storage) => Promise<Data>;
  renderForm: (data: Data) => ReactElement;
}

/** Keeps the first data that `load` returns, so that no later read can replace the form's input. */
export function FormLoader<Data extends object>({
  title,
  load,
  renderForm,
}: FormLoaderProps<Data>): ReactElement {
  const navigation = useStackNavigation();
  const query = useStorageQuery('equipment', load);
  const [data, setData] = useState<Data>();
  if (!data && query.data) setData(query.data);
  if (data) return renderForm(data);
  return (
    <Column fills>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      {query.status === 'failed' ? (
        <FailureState title="This form could not be opened" onRetry={query.retry} />
      ) : (
        <LoadingState label="Loading the form" />
      )}
    </Column>
  );
}
