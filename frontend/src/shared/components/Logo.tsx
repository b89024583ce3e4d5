import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../theme';

/** A ring that is almost closed, and the work that completes it. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none">
      <Path
        d="M41 24A17 17 0 1 1 24 7"
        stroke={colors.accent}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Circle cx={36} cy={12} r={4.5} fill={colors.title} />
    </Svg>
  );
}
