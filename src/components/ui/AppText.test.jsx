import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { AppText } from './AppText';

function renderTag(fontScale) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(
    <AppText variant="tag" maxFontSizeMultiplier={1.25}>
      Today
    </AppText>,
  );
  return screen.getByText('Today');
}

describe('AppText', () => {
  it('leaves a scale within its limit to the system', () => {
    const text = renderTag(1.15);

    expect(text).toHaveProp('allowFontScaling', true);
    expect(text).toHaveStyle({ fontSize: 12, lineHeight: 16 });
  });

  it('applies the limit to the line height itself only on Android', () => {
    const text = renderTag(2);

    expect(text).toHaveProp('allowFontScaling', Platform.OS === 'ios');
    expect(text).toHaveStyle(
      Platform.select({
        ios: { fontSize: 12, lineHeight: 16 },
        android: { fontSize: 15, lineHeight: 20 },
      }),
    );
  });
});
