import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ProgressMeter } from './ProgressMeter';

interface ProgressStateProps {
  title: string;
  message: string;
  fraction: number;
}

export function ProgressState({ title, message, fraction }: ProgressStateProps): ReactElement {
  return (
    <EmptyState drawing="house" title={title} message={message}>
      <Card style={styles.card}>
        <ProgressMeter label="Progress" fraction={fraction} />
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ card: { width: 380, maxWidth: '100%' } });
