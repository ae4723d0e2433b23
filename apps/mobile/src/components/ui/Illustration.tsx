import { View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { useColors } from '@/theme';

export type IllustrationName = 'departing' | 'platform' | 'terminus' | 'tunnel' | 'stopSignal';

function Train({ offsetX }: { offsetX: number }) {
  const colors = useColors();
  return (
    <G transform={`translate(${offsetX} 0)`}>
      <Path d="M6 68h136c26 0 46 16 60 42H0V74a6 6 0 0 1 6-6z" fill={colors.brand} />
      <Path d="M0 110h202c5 9 1 19-11 19H6a6 6 0 0 1-6-6z" fill={colors.brandText} />
      <Path d="M148 78c15 1 27 8 36 22h-36z" fill={colors.card} />
      {[12, 45, 78, 111].map((x) => (
        <Rect key={x} x={x} y={80} width={25} height={19} rx={6} fill={colors.card} />
      ))}
    </G>
  );
}

function Signal({ isClear }: { isClear: boolean }) {
  const colors = useColors();
  return (
    <G>
      <Rect x={250} y={68} width={4} height={68} fill={colors.signalOff} />
      <Rect x={240} y={25} width={24} height={47} rx={12} fill={colors.signalBody} />
      <Circle cx={252} cy={39} r={6.5} fill={isClear ? colors.signalGreen : colors.signalOff} />
      <Circle cx={252} cy={58} r={6.5} fill={isClear ? colors.signalOff : colors.signalRed} />
    </G>
  );
}

function EmptyPlatform() {
  const colors = useColors();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M70 98v36m60-36v36m58-52v52" stroke={colors.signalOff} strokeWidth={4} />
      <Path d="M62 92h76m-76 12h76" stroke={colors.brand} strokeWidth={8} />
      <Path d="M57 118h86" stroke={colors.brandText} strokeWidth={8} />
      <Circle cx={188} cy={60} r={23} fill={colors.card} stroke={colors.brand} strokeWidth={6} />
      <Path d="M188 47v13l-9 6" fill="none" stroke={colors.text} strokeWidth={3.5} />
    </G>
  );
}

function BufferStop() {
  const colors = useColors();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M246 134v-28l20 28m-20-17h-9" stroke={colors.signalOff} strokeWidth={5} />
      <Path d="M235 110v14" stroke={colors.signalRed} strokeWidth={6} />
      <Circle cx={242} cy={50} r={19} fill={colors.buttonStart} />
      <Path d="m233 50 7 7 11-13" stroke={colors.onButton} strokeWidth={4} />
    </G>
  );
}

function Tunnel() {
  const colors = useColors();
  return (
    <G>
      <Path d="M176 135V92c0-38 18-56 44-56 34 0 50 50 52 99z" fill={colors.track} />
      <Path d="M170 135V88c0-22 7-34 18-34s18 12 18 34v47z" fill={colors.signalBody} />
      <Path
        d="M58 50v-5m10 5V38m10 12V30M54 28l30 26"
        stroke={colors.textCaption}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  );
}

export function Illustration({
  name,
  maxWidth = 280,
}: {
  name: IllustrationName;
  maxWidth?: number;
}) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{ alignSelf: 'center', width: '100%', maxWidth, aspectRatio: 280 / 168 }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 280 168">
        <Circle cx={140} cy={84} r={80} fill={colors.brandWash} />
        {name === 'platform' ? <EmptyPlatform /> : <Train offsetX={name === 'tunnel' ? 14 : 26} />}
        {name === 'terminus' && <BufferStop />}
        {name === 'tunnel' && <Tunnel />}
        {(name === 'departing' || name === 'stopSignal') && (
          <Signal isClear={name === 'departing'} />
        )}
        <Rect x={8} y={134} width={266} height={5} rx={2.5} fill={colors.track} />
      </Svg>
    </View>
  );
}
