import { View } from 'react-native';
import { AppText } from './AppText';

export function CaptionedHeading({ title, caption, style }) {
  return (
    <View style={style}>
      <AppText variant="row" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
    </View>
  );
}
