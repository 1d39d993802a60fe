import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { createFakeScreenReader } from '../../../dev/fakes/createFakeScreenReader';
import { ServicesContext } from '../../context/ServicesContext';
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
  it.each([
    ['polite', ['2']],
    ['assertive', ['3', '2']],
  ])('with aria-live %s, announces %j', (politeness, expectedAnnouncements) => {
    const services = { screenReader: createFakeScreenReader() };
    const wrapper = (props) => <ServicesContext value={services} {...props} />;
    render(<AppText aria-live={politeness}>{3}</AppText>, { wrapper });
    screen.rerender(<AppText aria-live={politeness}>{2}</AppText>);

    expect(services.screenReader.announcements).toEqual(expectedAnnouncements);
  });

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
