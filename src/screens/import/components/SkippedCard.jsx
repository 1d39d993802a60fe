import { View } from 'react-native';
import { AppText, Card } from '../../../components/ui';

export function SkippedCard({ entries }) {
  return (
    <Card>
      <AppText variant="overline" color="muted" role="heading">
        Skipped or adjusted
      </AppText>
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
