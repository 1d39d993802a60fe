import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from '../../context/StoreContext';
import { formatCount } from '../../domain/numbers';
import { getActiveWorkoutName } from '../../domain/workouts/activeWorkout';
import { listLoggedSets } from '../../domain/workouts/blocks';
import { usePalette } from '../../hooks/usePalette';
import { AppText, Card, Icon, Row } from '../ui';
import { ElapsedTime } from './ElapsedTime';

/** Selects only what the card shows, so that typing in the session does not render it. */
function selectSummary({ activeWorkout }) {
  return (
    activeWorkout && {
      name: getActiveWorkoutName(activeWorkout),
      startedAt: activeWorkout.startedAt,
      setCountText: formatCount(listLoggedSets(activeWorkout.blocks).length, 'set'),
    }
  );
}

/** Resumes the active workout. Renders nothing if there is none. */
export function ActiveWorkoutCard() {
  const navigation = useNavigation();
  const { primary } = usePalette();
  const summary = useAppStore(useShallow(selectSummary));
  if (!summary) {
    return null;
  }

  const { name, startedAt, setCountText } = summary;
  return (
    <Card
      aria-label={`Resume ${name}, ${setCountText} logged`}
      onPress={() => navigation.navigate('Session')}
      style={{ backgroundColor: primary, borderColor: primary }}
    >
      <Row isWrapping>
        <View style={styles.text}>
          <AppText variant="overline" color="onPrimary">
            In progress
          </AppText>
          <AppText variant="section" color="onPrimary" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="onPrimary" isTabular>
            <ElapsedTime startedAt={startedAt} /> · {setCountText}
          </AppText>
        </View>
        <Row gap="xs">
          <AppText variant="row" color="onPrimary">
            Resume
          </AppText>
          <Icon name="chevron-forward" size={18} color="onPrimary" />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
