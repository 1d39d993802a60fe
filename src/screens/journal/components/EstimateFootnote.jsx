import { AppText } from '../../../components/ui';

export function EstimateFootnote() {
  return (
    <AppText variant="small" color="muted" align="right" aria-hidden>
      * Estimated
    </AppText>
  );
}
