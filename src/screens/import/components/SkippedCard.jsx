import { View } from 'react-native';
import { AppText, Card, OverlineHeading } from '../../../components/ui';

export function SkippedCard({ entries }) {
  return (
    <Card>
      <OverlineHeading>Skipped or adjusted</OverlineHeading>
      {entries.map(({ kind, message, example }) => (
        <View key={kind} accessible>
          <AppText>{message}</AppText>
          {example && (
            <AppText variant="caption" color="muted">
              {example}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}
