import {
  clampNumber,
  convertToViewPoint,
  fitFrame,
  measureAngle,
  translatePoint,
  type AngleMeasurement,
  type Drawing,
  type Point,
  type Rectangle,
  type Shape,
  type Size,
} from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { createThemedStyles, RADII, Text, useAppTheme } from '../../../ui';

const STROKE_WIDTH = 3;
const OUTLINE_WIDTH = 5.5;
const HANDLE_RADIUS = 8;
const ARC_RADIUS = 16;
const LABEL_SIZE = { width: 48, height: 24 };
const LABEL_DISTANCE = 38;

type DrawingLayerProps = {
  drawing: Drawing;
  /** The size of the player that the layer covers. */
  size: Size;
  /** The points that can be dragged. */
  handles?: readonly Point[];
};

export function DrawingLayer({ drawing, size, handles = [] }: DrawingLayerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { shapes, aspectRatio } = drawing;
  const frame = fitFrame(size, aspectRatio);
  const path = shapes.map((shape) => buildShapePath(shape, frame)).join(' ');
  const angles = shapes.flatMap((shape) => measureAngle(shape, aspectRatio) ?? []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width={size.width} height={size.height}>
        <G fill="none" stroke={colors.annotation} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path d={path} stroke={colors.backdrop} strokeWidth={OUTLINE_WIDTH} />
          <Path d={path} strokeWidth={STROKE_WIDTH} />
          <Path d={angles.map((angle) => buildArcPath(angle, frame)).join(' ')} />
          {handles
            .map((point) => convertToViewPoint(point, frame))
            .map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={HANDLE_RADIUS} fill={colors.shadow} />
            ))}
        </G>
      </Svg>
      {angles.map((angle, index) => (
        <View key={index} style={[styles.label, getLabelPosition(angle, frame, size)]}>
          <Text variant="label" color="mediaBackground" allowFontScaling={false}>
            {angle.degrees}°
          </Text>
        </View>
      ))}
    </View>
  );
}

function buildShapePath({ points }: Shape, frame: Rectangle): string {
  const viewPoints = points.map((point) => convertToViewPoint(point, frame));
  return `M ${viewPoints.map(({ x, y }) => `${x} ${y}`).join(' L ')}`;
}

function buildArcPath({ vertex, startRadians, sweepRadians }: AngleMeasurement, frame: Rectangle): string {
  const center = convertToViewPoint(vertex, frame);
  const start = translatePoint(center, startRadians, ARC_RADIUS);
  const end = translatePoint(center, startRadians + sweepRadians, ARC_RADIUS);
  const sweepFlag = sweepRadians > 0 ? 1 : 0;
  return `M ${start.x} ${start.y} A ${ARC_RADIUS} ${ARC_RADIUS} 0 0 ${sweepFlag} ${end.x} ${end.y}`;
}

/** Opposite the opening of the angle, so that the label covers neither arm, and always inside the player. */
function getLabelPosition(angle: AngleMeasurement, frame: Rectangle, size: Size): { left: number; top: number } {
  const bisectorRadians = angle.startRadians + angle.sweepRadians / 2;
  const { x, y } = translatePoint(convertToViewPoint(angle.vertex, frame), bisectorRadians, -LABEL_DISTANCE);
  return {
    left: clampNumber(x - LABEL_SIZE.width / 2, 0, size.width - LABEL_SIZE.width),
    top: clampNumber(y - LABEL_SIZE.height / 2, 0, size.height - LABEL_SIZE.height),
  };
}

const useStyles = createThemedStyles((colors) => ({
  layer: { pointerEvents: 'none' },
  label: {
    ...LABEL_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.block,
    backgroundColor: colors.annotation,
  },
}));
