import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { sizes } from '../../constants/layout';
import { getTint } from '../../constants/palettes';
import { MAX_MOOD } from '../../domain/journal/entry';
import { usePalette } from '../../hooks/usePalette';

const MOUTH_PATHS = {
  1: 'M13 29 Q20 20 27 29',
  2: 'M13.5 27.5 Q20 23.5 26.5 27.5',
  3: 'M13.5 26 H26.5',
  4: 'M13 24 Q20 31 27 24',
  5: 'M12.5 23 H27.5 A7.5 7.5 0 0 1 12.5 23 Z',
};

/** A decorative face for `mood`, on a tint of the palette key `color` or, if `isSolid`, on it. */
export function MoodFace({ mood, color = 'primary', isSolid = false }) {
  const palette = usePalette();
  const faceColor = isSolid ? palette[color] : getTint(palette[color]);
  const lineColor = isSolid ? palette.onPrimary : palette[color];

  return (
    <View aria-hidden>
      <Svg width={sizes.iconTile} height={sizes.iconTile} viewBox="0 0 40 40">
        <Circle cx={20} cy={20} r={20} fill={faceColor} />
        <Circle cx={14} cy={16} r={2.1} fill={lineColor} />
        <Circle cx={26} cy={16} r={2.1} fill={lineColor} />
        <Path
          d={MOUTH_PATHS[mood]}
          fill={mood === MAX_MOOD ? lineColor : 'none'}
          stroke={lineColor}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
