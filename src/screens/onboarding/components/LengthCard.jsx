import { CycleDial } from '../../../components/cycle/CycleDial';
import { AppText, Card, Stepper } from '../../../components/ui';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { listPhaseRanges } from '../../../domain/cycle/phase';

/** A `Stepper` in days, with a dial of the cycle that the answers describe. */
export function LengthCard({ cycleLength, periodLength, ...stepperProps }) {
  return (
    <Card isHero>
      <Stepper unit="days" isLarge {...stepperProps} />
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
    </Card>
  );
}
