import { AppText } from '../ui';

export function PredictionDisclaimer({ align }) {
  return (
    <AppText variant="small" color="muted" align={align}>
      An estimate, not medical advice or contraception.
    </AppText>
  );
}
