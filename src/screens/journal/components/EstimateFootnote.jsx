import { AppText } from '../../../components/ui';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';

export function EstimateFootnote({ prefix }) {
  return (
    <AppText
      variant="small"
      color="muted"
      align="right"
      maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
      aria-hidden
    >
      {prefix}* Estimated
    </AppText>
  );
}
