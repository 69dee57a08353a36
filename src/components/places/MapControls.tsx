import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { placeStrings } from '@/constants/strings/places';
import type { Rectangle } from '@/lib/places/baseMaps';
import type { ViewSize } from '@/lib/places/camera';

type MapControlsProps = { onZoom(factor: number): void; onRecenter(): void };

const MARGIN = 8;
const BUTTON_COUNT = 3;
const ZOOM_FACTOR = 2;

/** The controls are at the bottom of the end edge, which is the physical left. */
export function getControlsArea({ width, height }: ViewSize): Rectangle {
  return {
    minX: -width / 2,
    maxX: -width / 2 + MARGIN + MIN_TOUCH_SIZE,
    minY: height / 2 - MARGIN - BUTTON_COUNT * MIN_TOUCH_SIZE,
    maxY: height / 2,
  };
}

export function MapControls({ onZoom, onRecenter }: MapControlsProps): ReactElement {
  return (
    <View style={{ position: 'absolute', end: MARGIN, bottom: MARGIN }}>
      <Card padding={0} gap={0} borderRadius="pill">
        <IconButton icon={Plus} label={placeStrings.zoomIn} onPress={() => onZoom(ZOOM_FACTOR)} />
        <IconButton icon={Minus} label={placeStrings.zoomOut} onPress={() => onZoom(1 / ZOOM_FACTOR)} />
        <IconButton icon={LocateFixed} color="primary" label={placeStrings.recenter} onPress={onRecenter} />
      </Card>
    </View>
  );
}
