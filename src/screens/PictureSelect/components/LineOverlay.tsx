import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {THEMES} from '../../../design-system/themes';
import type {Box, ImageSize, OcrLine} from '../../../services/types';
import {usePictureSelectStyles} from '../styles/pictureSelectStyles';

const LOW_CONFIDENCE = 0.5;
/** Around the text, as a share of the line's thickness. */
const BOX_PADDING_RATIO = 0.2;
const BADGE_RADIUS = 10;
/** Lets a box or badge at the edge of the image be drawn whole. */
const OVERHANG = 16;
// The boxes lie on the picture, so they do not follow the page colour.
const {colors} = THEMES.paper;

function scaleBox({x, y, w, h}: Box, pixelScale: number): Box {
  const padding = BOX_PADDING_RATIO * Math.min(w, h);
  return {
    x: (x - padding) * pixelScale,
    y: (y - padding) * pixelScale,
    w: (w + 2 * padding) * pixelScale,
    h: (h + 2 * padding) * pixelScale,
  };
}

interface LineBoxProps {
  box: Box;
  isSelected: boolean;
  isFaded: boolean;
}

function LineBox({
  box: {x, y, w, h},
  isSelected,
  isFaded,
}: LineBoxProps): ReactElement {
  const thickness = Math.min(w, h);
  const frame = {x, y, width: w, height: h, rx: Math.min(6, thickness / 4)};
  if (!isSelected) {
    // A light outline under a dark one stays visible on any picture.
    return (
      <G
        testID={isFaded ? 'faded-line-box' : 'line-box'}
        opacity={isFaded ? 0.65 : 1}
      >
        <Rect
          {...frame}
          fill={colors.cardBackground}
          fillOpacity={0.16}
          stroke={colors.cardBackground}
          strokeOpacity={0.6}
          strokeWidth={2.5}
        />
        <Rect
          {...frame}
          fill="none"
          stroke={colors.mutedText}
          strokeDasharray={isFaded ? '4 3' : undefined}
        />
      </G>
    );
  }
  const badgeScale = Math.min(1, thickness / (3 * BADGE_RADIUS));
  return (
    <>
      <Rect
        {...frame}
        fill={colors.accentIcon}
        fillOpacity={0.22}
        stroke={colors.accentIcon}
        strokeWidth={2}
      />
      <G transform={`translate(${x + w} ${y}) scale(${badgeScale})`}>
        <Circle
          r={BADGE_RADIUS}
          fill={colors.buttonBackground}
          stroke={colors.buttonText}
          strokeWidth={2}
        />
        <Path
          d="M-4.5 0.5L-1.5 3.5L4.5 -3"
          fill="none"
          stroke={colors.buttonText}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </>
  );
}

interface LineOverlayProps {
  lines: OcrLine[];
  selectedIndexes: ReadonlySet<number>;
  imageSize: ImageSize;
  /** Points per image pixel. */
  pixelScale: number;
  onToggle(lineIndex: number): void;
}

/** SVG shapes have no accessibility role or state, so a Pressable lies over each box. */
export function LineOverlay({
  lines,
  selectedIndexes,
  imageSize,
  pixelScale,
  onToggle,
}: LineOverlayProps): ReactElement {
  const styles = usePictureSelectStyles();
  const items = lines.map((line, lineIndex) => ({
    text: line.text,
    box: scaleBox(line.box, pixelScale),
    isSelected: selectedIndexes.has(lineIndex),
    isFaded: line.confidence < LOW_CONFIDENCE,
  }));
  const width = Math.ceil(imageSize.width * pixelScale) + 2 * OVERHANG;
  const height = Math.ceil(imageSize.height * pixelScale) + 2 * OVERHANG;
  return (
    <>
      <Svg
        width={width}
        height={height}
        viewBox={`${-OVERHANG} ${-OVERHANG} ${width} ${height}`}
        style={[styles.boxLayer, {left: -OVERHANG, top: -OVERHANG}]}
      >
        {items.map((item, lineIndex) => (
          <LineBox key={lineIndex} {...item} />
        ))}
      </Svg>
      {items.map(({text, box, isSelected, isFaded}, lineIndex) => (
        <Pressable
          key={lineIndex}
          role="checkbox"
          aria-label={text}
          aria-checked={isSelected}
          accessibilityHint={
            isFaded ? 'This line may have been misread' : undefined
          }
          onPress={() => onToggle(lineIndex)}
          style={({pressed}) => [
            styles.checkbox,
            pressed && styles.pressedCheckbox,
            {left: box.x, top: box.y, width: box.w, height: box.h},
          ]}
        />
      ))}
    </>
  );
}
