import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { useDialogs } from '../../../context/DialogContext';
import { setBlockUnit } from '../../../domain/workouts/blocks';
import { getOtherUnit } from '../../../domain/workouts/volume';
import { SetColumns } from './SetColumns';

function ColumnLabel({ color = 'muted', children }) {
  return (
    <AppText
      variant="overline"
      color={color}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
      aria-hidden
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

/** The column labels. The unit label is the button that switches between kg and lb. */
export function SetTableHeading({ block, isReadOnly, updateBlock }) {
  const { requestChoice } = useDialogs();
  const otherUnit = getOtherUnit(block.unit);

  function chooseScope() {
    return requestChoice({
      icon: 'swap-horizontal',
      title: `Switch to ${otherUnit}?`,
      message: 'Only the unit changes. The numbers stay as you typed them.',
      choices: [
        { label: 'New sets only', value: 'unlogged' },
        { label: 'Logged sets too', value: 'all', variant: 'secondary' },
      ],
    });
  }

  async function switchUnit() {
    const affectsLoggedRows = block.rows.some((row) => row.isLogged && row.unit !== otherUnit);
    const scope = affectsLoggedRows ? await chooseScope() : 'unlogged';
    if (scope) {
      updateBlock((current) =>
        setBlockUnit(current, otherUnit, { includesLoggedRows: scope === 'all' }),
      );
    }
  }

  return (
    <SetColumns
      number={<ColumnLabel>Set</ColumnLabel>}
      previous={<ColumnLabel>Previous</ColumnLabel>}
      weight={
        <Touchable
          aria-label={`Switch from ${block.unit} to ${otherUnit}`}
          isDisabled={isReadOnly}
          onPress={switchUnit}
          style={styles.unitButton}
        >
          <ColumnLabel color={isReadOnly ? 'muted' : 'primary'}>{block.unit}</ColumnLabel>
          {!isReadOnly && <Icon name="swap-horizontal" size={13} color="primary" />}
        </Touchable>
      }
      reps={<ColumnLabel>Reps</ColumnLabel>}
    />
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 0.2 },
  unitButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    opacity: 1,
  },
});
