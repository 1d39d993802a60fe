import { CycleDial } from '../../../components/cycle/CycleDial';
import { AppText, Card, Stepper } from '../../../components/ui';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { listPhaseRanges } from '../../../domain/cycle/phase';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';

/**
 * A `Stepper` in days, with a dial of the cycle that the answers describe. A short screen omits
 * the dial, which would hide the notice below the card.
 */
export function LengthCard({ cycleLength, periodLength, ...stepperProps }) {
  const isShortScreen = useIsShortScreen();
  return (
    <Card isHero>
      <Stepper unit="days" isLarge {...stepperProps} />
      {!isShortScreen && (
        <CycleDial phaseRanges={listPhaseRanges({ cycleLength, periodLength })}>
          <AppText variant="section" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
            {cycleLength}-day cycle
          </AppText>
          <AppText
            variant="label"
            color="menstrualText"
            maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
          >
            {periodLength}-day period
          </AppText>
        </CycleDial>
      )}
    </Card>
  );
}
