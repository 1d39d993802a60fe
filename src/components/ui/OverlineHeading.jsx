import { AppText } from './AppText';

/** The small upper-case heading of a card or a group of rows. */
export function OverlineHeading(props) {
  return <AppText variant="overline" color="muted" role="heading" {...props} />;
}
