import { useId } from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  Path,
  Rect,
  Text as SvgText,
} from 'react-native-svg';
import { formatDatePattern, formatPercent } from '@/shared/i18n/format';
import { useTheme } from '@/shared/ui';
import {
  buildAreaPath,
  buildLinePath,
  type ChartGeometry,
  type Point,
} from '../domain/chartGeometry';

export const PLOT_HEIGHT = 116;
const LABELLED_MONTH_INDEXES = [0, 3, 6, 9, 11];
const LABEL_FONT = { fontFamily: 'Inter-Regular', fontSize: 11 };

type Props = {
  geometry: ChartGeometry;
  width: number;
  monthStarts: string[];
  selectedIndex: number | null;
};

function Axes({ geometry, width, monthStarts }: Props) {
  const { colors } = useTheme();
  const { frame, ticks, hasLoss, getX } = geometry;
  return (
    <G {...LABEL_FONT} fill={colors['muted-foreground']}>
      {ticks.map(({ value, y }) => (
        <G key={value}>
          <SvgText x={frame.left - 8} y={y + 4} textAnchor="end">
            {formatPercent(value)}
          </SvgText>
          <Line
            {...{ x1: frame.left, x2: width, y1: y, y2: y }}
            stroke={
              colors[hasLoss && value === 0 ? 'muted-foreground' : 'border']
            }
          />
        </G>
      ))}
      {monthStarts.map(
        (monthStart, index) =>
          LABELLED_MONTH_INDEXES.includes(index) && (
            <SvgText
              key={monthStart}
              x={getX(index)}
              y={PLOT_HEIGHT - 3}
              textAnchor="middle"
            >
              {formatDatePattern(monthStart, 'MMM')}
            </SvgText>
          ),
      )}
    </G>
  );
}

function Series({
  geometry,
  color,
}: {
  geometry: ChartGeometry;
  color: string;
}) {
  return geometry.segments.map(segment => (
    <G key={segment[0]?.index}>
      <Path
        d={buildAreaPath(segment, geometry.baselineY)}
        fill={color}
        fillOpacity={0.11}
      />
      <Path
        d={buildLinePath(segment)}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </G>
  ));
}

/** A dot, or an arrowhead that points off the axis for a clamped value. */
function Marker({ point, isActive }: { point: Point; isActive: boolean }) {
  const { colors } = useTheme();
  const { x, y, value, isClamped } = point;
  const paint = {
    fill: colors[value < 0 ? 'destructive' : 'link'],
    stroke: colors.card,
    strokeWidth: 2,
  };
  const direction = value < 0 ? 1 : -1;
  return isClamped ? (
    <Path
      d={`M${x - 7},${y - 4 * direction}h14l-7,${11 * direction}Z`}
      {...paint}
    />
  ) : (
    <Circle cx={x} cy={y} r={isActive ? 5.5 : 4} {...paint} />
  );
}

export function MarginPlot(props: Props) {
  const { geometry, width, selectedIndex } = props;
  const { frame, baselineY, hasLoss, points, segments, getX } = geometry;
  const { colors } = useTheme();
  const id = useId();
  const activeIndex = selectedIndex ?? points.at(-1)?.index;
  const splitY = hasLoss ? baselineY : PLOT_HEIGHT;
  // A month between two gaps has no line, so only its marker shows it.
  const isolatedPoints = segments.filter(({ length }) => length === 1).flat();
  const markedPoints = points.filter(
    point =>
      point.index === activeIndex ||
      point.isClamped ||
      isolatedPoints.includes(point),
  );

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <ClipPath id={`${id}profit`}>
          <Rect width={width} height={splitY} />
        </ClipPath>
        <ClipPath id={`${id}loss`}>
          <Rect y={splitY} width={width} height={PLOT_HEIGHT} />
        </ClipPath>
      </Defs>
      <Axes {...props} />
      <G clipPath={`url(#${id}profit)`}>
        <Series geometry={geometry} color={colors.link} />
      </G>
      <G clipPath={`url(#${id}loss)`}>
        <Series geometry={geometry} color={colors.destructive} />
      </G>
      {selectedIndex !== null && (
        <Path
          d={`M${getX(selectedIndex)},${frame.top}V${frame.bottom}`}
          stroke={colors['muted-foreground']}
          strokeDasharray="3 3"
        />
      )}
      {markedPoints.map(point => (
        <Marker
          key={point.index}
          point={point}
          isActive={point.index === activeIndex}
        />
      ))}
    </Svg>
  );
}
